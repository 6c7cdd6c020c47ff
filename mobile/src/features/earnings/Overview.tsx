import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';
import { CHART_HEIGHT } from './Bars';
import { EarnedCard } from './EarnedCard';
import { useGetEarningsQuery } from './earningsApi';
import { MonthCard } from './MonthCard';
import { PayoutButton } from './PayoutButton';
import { PayoutState } from './PayoutState';

export function Overview(): ReactElement {
  const reasonFor = useReason();
  const { data: earnings, error, isFetching, refetch } = useGetEarningsQuery();

  if (error && !earnings) {
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  }
  if (!earnings) return <OverviewSkeleton />;
  return (
    <Stack gap="md">
      <EarnedCard earnings={earnings}>
        <PayoutButton earnings={earnings} onRequested={refetch} />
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
