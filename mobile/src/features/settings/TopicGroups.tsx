import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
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
          {topics.map((topic) =>
            data ? (
              <TopicToggle key={topic} topic={topic} isOn={!data.muted.includes(topic)} />
            ) : (
              <Skeleton key={topic} height={sizes.touch} radius="row" />
            ),
          )}
        </Group>
      ))}
    </>
  );
}
