import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { useReason } from '../../api/useReason';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ErrorState } from '../../components/ErrorState';
import { Stack } from '../../components/Stack';
import { ActivityFeed } from './activity/ActivityFeed';
import { useGetMyAgentQuery } from './agentApi';
import { SelfStatusCard } from './SelfStatusCard';
import { StatusSkeleton } from './StatusSkeleton';

export function MySelf(): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data: agent, error, isFetching, refetch } = useGetMyAgentQuery();

  if (!agent) {
    if (error)
      return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
    return (
      <Stack gutter gap="sm">
        <StatusSkeleton />
        <CardsSkeleton count={2} />
      </Stack>
    );
  }

  return (
    <>
      <Stack gutter gap="sm">
        <OfflineNotice message={t('self.offline')} />
        <SelfStatusCard agent={agent} />
      </Stack>
      <ActivityFeed agent={agent} />
    </>
  );
}
