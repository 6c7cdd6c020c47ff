import type { Conversation } from '@meanwhile/contract';
import Ban from 'lucide-react-native/icons/ban';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkIcon } from '../../../components/MarkIcon';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useWording } from '../../../i18n/useWording';
import { BlockRow } from '../../people/BlockRow';
import { RelationRows } from '../../people/RelationRows';
import { useBlockPerson } from '../../people/useBlockPerson';
import { ReportRow } from '../../reports/ReportRow';
import { useTakeover } from '../useTakeover';

interface Props {
  conversation: Conversation;
  onClose(): void;
}

export function PersonSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, blockedByYou, peer, takenOver } = conversation;
  const [failure, setFailure] = useWording();
  const { takeOver, handBack, isPending } = useTakeover(id, setFailure);
  const block = useBlockPerson(peer.id);
  const problem = block.failure ?? failure;

  async function closeOnceDone(request: Promise<boolean>): Promise<void> {
    if (await request) onClose();
  }

  return (
    <Sheet visible title={peer.displayName} onClose={onClose}>
      {problem && <Notice tone="danger" message={problem} />}
      {blockedByYou ? (
        <SheetRow
          icon={Ban}
          title={t('people.unblock')}
          disabled={block.isPending}
          onPress={() => closeOnceDone(block.setBlocked(false))}
        />
      ) : (
        <>
          <RelationRows userId={peer.id} onFailure={setFailure} />
          <SheetRow
            icon={takenOver ? MarkIcon : Hand}
            tone={takenOver ? 'self' : undefined}
            title={t(takenOver ? 'chat.takeover.handBack' : 'chat.takeover.takeOver')}
            subtitle={t(takenOver ? 'chat.takeover.handBackHint' : 'chat.takeover.takeOverHint')}
            disabled={isPending}
            onPress={() => closeOnceDone(takenOver ? handBack() : takeOver())}
          />
          <BlockRow name={peer.displayName} block={block} onBlocked={onClose} />
        </>
      )}
      <ReportRow subject={{ kind: 'user', id: peer.id, author: peer }} onChosen={onClose} />
    </Sheet>
  );
}
