import { LegendList } from '@legendapp/list/react-native';
import type { Agent, AgentAction } from '@meanwhile/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/useIsOnline';
import { useReason } from '../../../api/useReason';
import { CardsSkeleton } from '../../../components/CardsSkeleton';
import { emptyListContent } from '../../../components/emptyListContent';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { rowEstimate } from '../../../components/rowEstimate';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { useTabBarInset } from '../../../components/useTabBarInset';
import { makeStyles } from '../../../theme/makeStyles';
import { useGetAwaySummaryQuery, useListActivityInfiniteQuery } from '../activityApi';
import { SuspensionNotice } from '../SuspensionNotice';
import { AwayTitle } from './AwayTitle';
import { DeleteReplySheet } from './DeleteReplySheet';
import { EntryCard } from './EntryCard';
import { EntryMenu } from './EntryMenu';
import { buildFeed, type FeedRow } from './feed';
import { GreetingCard } from './GreetingCard';
import { NoActivity } from './NoActivity';
import { SilenceLine } from './SilenceLine';
import { TeachSheet } from './TeachSheet';
import { hasThread, type ThreadEntry } from './threadEntry';
import { useMarkSeenOnLeaving } from './useMarkSeenOnLeaving';

const SHORTEST_ROW = 52;
const USUAL_ROW = 200;

type OpenSheet =
  { name: 'menu' | 'teach'; entry: ThreadEntry } | { name: 'delete'; entry: AgentAction };

export function ActivityFeed({ agent }: { agent: Agent }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  const activity = useListActivityInfiniteQuery();
  const summary = useGetAwaySummaryQuery();
  // Sheets live outside the rows, so that a row which moves or scrolls away takes no typing with it.
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const error = activity.error ?? summary.error;

  const rows = useMemo(
    () =>
      activity.data
        ? buildFeed(
            activity.data.pages.flatMap((page) => page.items),
            summary.data,
          )
        : [],
    [activity.data, summary.data],
  );
  useMarkSeenOnLeaving(rows.length > 0 && Boolean(summary.data?.answered));

  function retry(): void {
    void activity.refetch();
    void summary.refetch();
  }

  function renderRow(row: FeedRow): ReactElement {
    if (row.kind === 'away') return <AwayTitle answered={row.answered} waiting={row.waiting} />;
    if (row.kind === 'earlier') return <SectionTitle title={t('self.activity.title')} />;
    const { entry } = row;
    if (!hasThread(entry))
      return <GreetingCard entry={entry} onDelete={() => setSheet({ name: 'delete', entry })} />;
    if (entry.silence && !entry.needsYou)
      return <SilenceLine entry={entry} silence={entry.silence} />;
    return (
      <EntryCard
        entry={entry}
        onOptions={() => setSheet({ name: 'menu', entry })}
        onTeach={() => setSheet({ name: 'teach', entry })}
      />
    );
  }

  function renderEnd(): ReactElement | null {
    if (!activity.data) {
      if (!activity.error) return <CardsSkeleton count={3} />;
      return (
        <ErrorState reason={reasonFor(error)} retrying={activity.isFetching} onRetry={retry} />
      );
    }
    if (activity.isFetchingNextPage) return <CardsSkeleton count={1} />;
    if (error && isOnline) {
      return (
        <Notice
          tone="danger"
          message={reasonFor(error)}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      );
    }
    return rows.length ? null : <NoActivity isDraft={agent.state === 'draft'} />;
  }

  const ending = (
    <Stack gutter style={[styles.ending, { paddingBottom }]}>
      {renderEnd()}
    </Stack>
  );

  return (
    <>
      <LegendList
        data={rows}
        extraData={i18n.language}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => (
          <Stack gutter style={styles.row}>
            {renderRow(item)}
          </Stack>
        )}
        estimatedItemSize={rowEstimate(rows.length, SHORTEST_ROW, USUAL_ROW)}
        recycleItems={false}
        onEndReached={() => activity.hasNextPage && activity.fetchNextPage()}
        ListHeaderComponent={
          agent.state === 'suspended' ? (
            <Stack gutter gap="sm" style={styles.row}>
              <SuspensionNotice agent={agent} />
            </Stack>
          ) : undefined
        }
        ListEmptyComponent={ending}
        ListFooterComponent={rows.length ? ending : undefined}
        contentContainerStyle={rows.length ? undefined : emptyListContent}
        style={styles.list}
      />
      {sheet?.name === 'menu' && (
        <EntryMenu
          entry={sheet.entry}
          onTeach={() => setSheet({ ...sheet, name: 'teach' })}
          onDelete={() => setSheet({ ...sheet, name: 'delete' })}
          onClose={close}
        />
      )}
      {sheet?.name === 'teach' && (
        <TeachSheet
          actionId={sheet.entry.id}
          question={sheet.entry.question}
          asker={sheet.entry.person.displayName}
          onClose={close}
        />
      )}
      {sheet?.name === 'delete' && <DeleteReplySheet entry={sheet.entry} onClose={close} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { flex: 1, marginTop: spacing.sm },
  ending: { flexGrow: 1 },
  row: { paddingBottom: spacing.sm },
}));
