import type { Profile } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../api/useReason';
import { SheetRow } from '../../components/SheetRow';
import type { Wording } from '../../i18n/useWording';
import { peopleApi } from './peopleApi';

interface Props {
  profile: Profile;
  onFailure(reason: Wording): void;
}

export function CloseFriendRow({ profile: { id, isCloseFriend }, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const [setCloseFriend, { isLoading }] = peopleApi.useSetCloseFriendMutation();

  async function toggle(): Promise<void> {
    const { error } = await setCloseFriend({ id, isOn: !isCloseFriend });
    if (error) onFailure(reasonOf(error));
  }

  return (
    <SheetRow
      icon={isCloseFriend ? StarOff : Star}
      title={t(isCloseFriend ? 'people.removeCloseFriend' : 'people.addCloseFriend')}
      subtitle={t('people.closeFriendHint')}
      disabled={isLoading}
      onPress={toggle}
    />
  );
}
