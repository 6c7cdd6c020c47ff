import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { NotificationList } from '../features/notifications/NotificationList';
import type { ScreenProps } from '../navigation/routes';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bleedBottom>
      <Header title={t('notifications.title')} onBack={navigation.goBack} />
      <Stack gutter>
        <OfflineNotice message={t('notifications.offline')} />
      </Stack>
      <NotificationList />
    </Screen>
  );
}
