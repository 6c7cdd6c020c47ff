import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { BalanceCard } from './BalanceCard';
import { useWallet } from './useWallet';

export function WalletSummary(): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { wallet, error, refetch } = useWallet();

  if (error && !wallet) {
    const action = { label: t('common.tryAgain'), onPress: refetch };
    return <Notice tone="danger" message={reasonFor(error)} action={action} />;
  }
  return (
    <BalanceCard icon={Coins} label={t('wallet.balance')} credits={wallet?.credits}>
      <Text variant="small" tone="muted">
        {t('wallet.about')}
      </Text>
    </BalanceCard>
  );
}
