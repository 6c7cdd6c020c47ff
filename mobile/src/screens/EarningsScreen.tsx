import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { Statement } from '../features/earnings/Statement';
import type { ScreenProps } from '../navigation/routes';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bleedBottom>
      <Header title={t('earnings.title')} onBack={navigation.goBack} />
      <Stack gutter>
        <OfflineNotice message={t('earnings.offline')} />
      </Stack>
      <Statement />
    </Screen>
  );
}
