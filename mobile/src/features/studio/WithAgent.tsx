import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGetMyAgentQuery } from '../self/agentApi';
import { StatusSkeleton } from '../self/StatusSkeleton';

interface Props {
  skeleton?: ReactElement;
  children(agent: Agent): ReactElement;
}

const studioSkeleton = (
  <Stack gap="sm">
    <StatusSkeleton />
    <StatusSkeleton compact />
    <StatusSkeleton compact />
  </Stack>
);

/** Stands in for a screen until there is a Digital Self to fill it with. */
export function WithAgent({ skeleton = studioSkeleton, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const { data: agent, error, isFetching, refetch } = useGetMyAgentQuery();
  if (agent) return children(agent);

  return (
    <Screen>
      <Header title={t('common.digitalSelf')} onBack={navigation.goBack} />
      {error ? (
        <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />
      ) : (
        <Stack gutter role="progressbar" aria-label={t('common.loading')}>
          {skeleton}
        </Stack>
      )}
    </Screen>
  );
}
