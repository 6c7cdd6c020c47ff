import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { BlockedList } from '../../features/settings/BlockedList';
import type { ScreenProps } from '../../navigation/routes';

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bleedBottom>
      <Header title={t('settings.blocked.title')} onBack={navigation.goBack} />
      <Stack grow gap="sm">
        <Stack gutter>
          <OfflineNotice message={t('settings.offline')} />
        </Stack>
        <BlockedList />
      </Stack>
    </Screen>
  );
}
