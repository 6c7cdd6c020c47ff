import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { TopicGroups } from '../../features/settings/TopicGroups';
import type { ScreenProps } from '../../navigation/routes';

export function NotificationChoicesScreen({
  navigation,
}: ScreenProps<'NotificationChoices'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      gap="md"
      header={<Header title={t('settings.notifications.title')} onBack={navigation.goBack} />}
    >
      <OfflineNotice message={t('settings.offline')} />
      <Text variant="small" tone="muted">
        {t('settings.notifications.lead')}
      </Text>
      <TopicGroups />
    </FormScreen>
  );
}
