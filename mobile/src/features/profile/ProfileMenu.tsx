import type { FullProfile } from '@meanwhile/contract';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useWording } from '../../i18n/useWording';
import { BlockRow } from '../people/BlockRow';
import { CloseFriendRow } from '../people/CloseFriendRow';
import type { Block } from '../people/useBlockPerson';
import { ReportRow } from '../reports/ReportRow';
import { useCopyProfileLink } from './useCopyProfileLink';

interface Props {
  profile: FullProfile;
  block: Block;
  onClose(): void;
}

export function ProfileMenu({ profile, block, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useWording();
  const copyLink = useCopyProfileLink(profile.id);
  return (
    <Sheet visible title={profile.displayName} onClose={onClose}>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <CloseFriendRow profile={profile} onFailure={setFailure} />
      <SheetRow
        icon={Link}
        title={t('profile.copyLink')}
        onPress={() => copyLink().then(onClose)}
      />
      <ReportRow subject={{ kind: 'user', id: profile.id, author: profile }} onChosen={onClose} />
      {profile.agent && (
        <ReportRow
          subject={{ kind: 'agent', id: profile.agent.id, author: profile }}
          subtitle={t('reports.agentHint')}
          onChosen={onClose}
        />
      )}
      <BlockRow name={profile.displayName} block={block} onBlocked={onClose} />
    </Sheet>
  );
}
