import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { ErrorState } from '../../components/ErrorState';
import { SummarySkeleton } from '../../components/SummarySkeleton';
import { Group } from './Group';
import { settingsApi } from './settingsApi';
import { TopicToggle } from './TopicToggle';

const groups = [
  { name: 'conversations', topics: ['messages', 'needsYou', 'missedCalls'] },
  { name: 'posts', topics: ['replies', 'reactions', 'follows'] },
  { name: 'money', topics: ['gifts', 'payouts'] },
] as const;

export function TopicGroups(): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data, error, isFetching, refetch } = settingsApi.useGetNotificationChoicesQuery();

  if (error && !data)
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  return (
    <>
      {groups.map(({ name, topics }) => (
        <Group key={name} title={t(`settings.notifications.groups.${name}`)}>
          {data ? (
            topics.map((topic) => (
              <TopicToggle key={topic} topic={topic} isOn={!data.muted.includes(topic)} />
            ))
          ) : (
            <SummarySkeleton rows={topics.length} />
          )}
        </Group>
      ))}
    </>
  );
}
