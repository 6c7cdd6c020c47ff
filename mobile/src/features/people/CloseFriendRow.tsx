import type { Profile } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { SheetRow } from '../../components/SheetRow';
import { peopleApi } from './peopleApi';

interface Props {
  profile: Profile;
  onFailure(reason: string): void;
}

export function CloseFriendRow({ profile: { id, isCloseFriend }, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const [setCloseFriend, { isLoading }] = peopleApi.useSetCloseFriendMutation();

  async function toggle(): Promise<void> {
    const { error } = await setCloseFriend({ id, isOn: !isCloseFriend });
    if (error) onFailure(reasonFor(error));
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
