import type { NotificationGroup } from '@meanwhile/contract';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../api/useNow';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { formatDay, MINUTE_MS } from '../../i18n/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GroupSheet } from './GroupSheet';
import { NotificationRow } from './NotificationRow';
import { useListNotificationsInfiniteQuery } from './notificationsApi';
import { useOpenDestination } from './useOpenDestination';
import { useReadOnSight } from './useReadOnSight';

export function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const now = useNow(MINUTE_MS);
  const open = useOpenDestination();
  const [unfolded, setUnfolded] = useState<NotificationGroup>();
  const list = useListNotificationsInfiniteQuery();
  const groups = list.data?.pages.flatMap((page) => page.items) ?? [];
  const newFrom = useReadOnSight(groups);

  const days = groups.map((group) => formatDay(group.createdAt, now));
  const rows = groups.map((group, index) => ({
    id: group.id,
    group,
    isNew: group.position >= newFrom,
    heading: days[index] === days[index - 1] ? undefined : days[index],
  }));

  function choose(group: NotificationGroup): void {
    if (group.opens.kind === 'person' && group.otherCount > 0) setUnfolded(group);
    else open(group.opens);
  }

  function choosePerson(id: string): void {
    setUnfolded(undefined);
    open({ kind: 'person', id });
  }

  return (
    <>
      <PagedRows
        list={list}
        rows={rows}
        renderRow={({ group, isNew, heading }) => (
          <Stack gap="sm">
            {heading ? <SectionTitle title={heading} /> : null}
            <NotificationRow group={group} isNew={isNew} onPress={() => choose(group)} />
          </Stack>
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.empty')}
            action={{
              label: t('chat.list.findPeople'),
              onPress: () => navigation.navigate('NewConversation'),
            }}
          />
        }
        bottomInset={bottom}
      />
      {unfolded && (
        <GroupSheet
          group={unfolded}
          onChoose={choosePerson}
          onClose={() => setUnfolded(undefined)}
        />
      )}
    </>
  );
}
