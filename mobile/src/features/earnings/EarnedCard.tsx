import { minimumPayout, type Earnings } from '@meanwhile/contract';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BalanceCard } from '../wallet/BalanceCard';

interface Props {
  earnings: Earnings;
  children: ReactNode;
}

export function EarnedCard({ earnings, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { earnedCredits, payableCredits } = earnings;
  const goal = { minimum: minimumPayout, left: minimumPayout - payableCredits };
  return (
    <BalanceCard icon={TrendingUp} label={t('earnings.balance')} credits={earnedCredits}>
      <Stack gap="sm">
        <ProgressBar label={t('earnings.payout.progress')} value={payableCredits / minimumPayout} />
        <Text variant="small" tone="muted">
          {t(goal.left > 0 ? 'earnings.payout.toGo' : 'earnings.payout.reached', goal)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('earnings.carryOver')}
        </Text>
        {payableCredits < earnedCredits && (
          <Text variant="caption" tone="muted">
            {t('earnings.payout.unpayable', { amount: earnedCredits - payableCredits })}
          </Text>
        )}
      </Stack>
      {children}
    </BalanceCard>
  );
}
