import type { Earnings } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';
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
    <Stack role="progressbar" aria-label={t('common.loading')} gap="md">
      {[sizes.button, CHART_HEIGHT].map((height) => (
        <Card key={height} gap="md">
          <Skeleton width="40%" />
          <Skeleton height={height} radius="sm" />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Stack>
  );
}
