import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMe } from '../session/useMe';
import { Group } from './Group';
import { GroupRow } from './GroupRow';

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMe();
  return (
    <Group title={t('settings.groups.privacy')}>
      {role === 'moderator' && (
        <GroupRow
          icon={ShieldCheck}
          tone="warning"
          title={t('settings.moderation.title')}
          subtitle={t('settings.moderation.hint')}
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
      <GroupRow
        icon={Star}
        title={t('settings.closeFriends.title')}
        subtitle={t('settings.closeFriends.hint')}
        onPress={() => navigation.navigate('CloseFriends')}
      />
      <GroupRow
        icon={Ban}
        title={t('settings.blocked.title')}
        subtitle={t('settings.blocked.hint')}
        onPress={() => navigation.navigate('Blocked')}
      />
    </Group>
  );
}
