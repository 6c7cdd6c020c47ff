import type { Earnings } from '@meanwhile/contract';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { BalanceCard } from '../wallet/BalanceCard';
import { CHART_HEIGHT } from './Bars';
import { EarnedCard } from './EarnedCard';
import { MonthCard } from './MonthCard';
import { PayoutButton } from './PayoutButton';
import { PayoutState } from './PayoutState';

interface Props {
  /** Missing while it loads. */
  earnings?: Earnings;
  onPayoutRequested(): void;
}

export function Overview({ earnings, onPayoutRequested }: Props): ReactElement {
  if (!earnings) return <OverviewSkeleton />;
  return (
    <Stack gap="md">
      <EarnedCard earnings={earnings}>
        <PayoutButton earnings={earnings} onRequested={onPayoutRequested} />
      </EarnedCard>
      {earnings.latestPayout && <PayoutState payout={earnings.latestPayout} />}
      {earnings.days.some(({ credits }) => credits > 0) && <MonthCard earnings={earnings} />}
    </Stack>
  );
}

function OverviewSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <BalanceCard icon={TrendingUp} label={t('earnings.balance')}>
        <Skeleton />
        <Skeleton width="70%" />
      </BalanceCard>
      <Card gap="md">
        <Skeleton width="40%" />
        <Skeleton height={CHART_HEIGHT} radius="sm" />
        <Skeleton width="70%" />
      </Card>
    </Stack>
  );
}
