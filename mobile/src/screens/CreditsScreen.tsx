import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { SectionTitle } from '../components/SectionTitle';
import { EarningsRow } from '../features/earnings/EarningsRow';
import { CreditPacks } from '../features/wallet/CreditPacks';
import { WalletSummary } from '../features/wallet/WalletSummary';
import type { ScreenProps } from '../navigation/routes';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen gap="md" header={<Header title={t('wallet.title')} onBack={navigation.goBack} />}>
      <WalletSummary />
      <EarningsRow />
      <SectionTitle title={t('wallet.packs')} />
      <CreditPacks />
    </FormScreen>
  );
}
