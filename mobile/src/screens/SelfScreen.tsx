import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { useReason } from '../api/useReason';
import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { ActivityFeed } from '../features/self/activity/ActivityFeed';
import { ActivitySkeleton } from '../features/self/activity/ActivitySkeleton';
import { useGetMyAgentQuery } from '../features/self/agentApi';
import { SelfStatusCard } from '../features/self/SelfStatusCard';
import { StatusSkeleton } from '../features/self/StatusSkeleton';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SelfScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const { data: agent, error, isFetching, refetch } = useGetMyAgentQuery();
  const studioButton = agent && agent.state !== 'draft' && (
    <IconButton
      icon={SlidersHorizontal}
      label={t('studio.title')}
      onPress={() => navigation.navigate('AgentStudio')}
    />
  );

  return (
    <Screen>
      <Header title={t('self.title')} actions={studioButton} />
      {agent ? (
        <>
          <Stack gutter gap="sm">
            <OfflineNotice message={t('self.offline')} />
            <SelfStatusCard agent={agent} />
          </Stack>
          <ActivityFeed agent={agent} />
        </>
      ) : error ? (
        <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />
      ) : (
        <Stack gutter gap="sm">
          <StatusSkeleton />
          <ActivitySkeleton count={2} />
        </Stack>
      )}
    </Screen>
  );
}
