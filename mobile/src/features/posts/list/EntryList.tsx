import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../api/useIsOnline';
import { useReason } from '../../../api/useReason';
import { emptyListContent } from '../../../components/emptyListContent';
import { ErrorState } from '../../../components/ErrorState';
import { rowEstimate } from '../../../components/rowEstimate';
import { useToast } from '../../../components/useToast';
import { useDevice } from '../../../device/DeviceContext';
import { spacing } from '../../../theme/tokens';
import type { Entry } from '../state/readPosts';
import { InViewContext } from './InViewContext';
import type { ListQuery } from './useEntries';

const SHORTEST_ROW = 120;
const USUAL_ROW = 320;
const viewability = { itemVisiblePercentThreshold: 55, minimumViewTime: 250 };

export interface ListHandle {
  scrollToTop(): void;
  scrollToEnd(): void;
  refresh(): void;
  /** Keeps the list long enough to stay where it is when its rows give way to fewer. */
  holdPlace(): void;
}

export interface Rows {
  entries: Entry[];
  renderEntry(entry: Entry): ReactElement;
  skeleton: ReactElement;
}

interface Props extends Rows {
  ref?: Ref<ListHandle>;
  query: ListQuery;
  header?: ReactElement;
  /** Given only while there is nothing to list. */
  empty?: ReactElement;
  bottomInset: number;
}

/** Pages of posts or replies, with pull to refresh and their loading, empty and error states. */
export function EntryList({
  ref,
  query,
  entries,
  renderEntry,
  header,
  skeleton,
  empty,
  bottomInset,
}: Props): ReactElement {
  const { i18n } = useTranslation();
  const { PullToRefresh } = useDevice();
  const reasonFor = useReason();
  const toast = useToast();
  const isOnline = useIsOnline();
  const list = useRef<LegendListRef>(null);
  const [isRefreshing, setRefreshing] = useState(false);
  const [inView, setInView] = useState<string[]>([]);
  const [minHeight, setMinHeight] = useState<number>();
  const { currentData, error, hasNextPage, isFetching } = query;

  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setInView(viewableItems.map(({ key }) => key)),
    [],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const outcome = await query.refetch({ refetchCachedPages: false });
    setRefreshing(false);
    if (outcome.error && isOnline) toast.error(reasonFor(outcome.error));
  }

  function holdPlace(): void {
    const place = list.current?.getState();
    setMinHeight(place && place.scroll + place.scrollLength);
  }

  useImperativeHandle(ref, () => ({
    holdPlace,
    refresh,
    scrollToTop: () => void list.current?.scrollToOffset({ offset: 0, animated: false }),
    // A frame later, so that a row that was just added is there to scroll to.
    scrollToEnd: () => requestAnimationFrame(() => void list.current?.scrollToEnd()),
  }));

  function ending(): ReactElement | undefined {
    if (error && (isOnline || !currentData))
      return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={query.refetch} />;
    return !currentData || query.isFetchingNextPage ? skeleton : empty;
  }

  return (
    <InViewContext value={inView}>
      <PullToRefresh isRefreshing={isRefreshing} onRefresh={refresh}>
        {(refreshControl) => (
          <LegendList
            ref={list}
            data={entries}
            extraData={i18n.language}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View style={styles.row}>{renderEntry(item)}</View>}
            estimatedItemSize={rowEstimate(entries.length, SHORTEST_ROW, USUAL_ROW)}
            recycleItems={false}
            refreshControl={refreshControl}
            viewabilityConfig={viewability}
            onViewableItemsChanged={noteInView}
            onEndReached={() => hasNextPage && query.fetchNextPage()}
            onEndReachedThreshold={1}
            ListHeaderComponent={header}
            ListEmptyComponent={ending()}
            ListFooterComponent={entries.length ? ending() : undefined}
            style={styles.list}
            contentContainerStyle={[
              !entries.length && emptyListContent,
              minHeight !== undefined && { minHeight },
              { paddingBottom: bottomInset },
            ]}
          />
        )}
      </PullToRefresh>
    </InViewContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
