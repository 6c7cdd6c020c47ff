import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useIsOnline } from '../api/useIsOnline';
import { useReason } from '../api/useReason';
import { sizes, spacing } from '../theme/tokens';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { rowEstimate } from './rowEstimate';
import { RowsSkeleton } from './RowsSkeleton';
import { SectionTitle } from './SectionTitle';

interface Props<Item> {
  /** What an infinite query's hook returns. */
  list: {
    currentData?: unknown;
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  /** Heads the rows and their skeleton. The empty and error states have titles of their own. */
  title?: string;
  rows: Item[];
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
  skeleton?: ReactElement;
  bottomInset: number;
}

/** The rows of a paged list, with its loading, empty and error states. */
export function PagedRows<Item extends { id: string }>({
  list,
  title,
  rows,
  renderRow,
  empty,
  skeleton = <RowsSkeleton />,
  bottomInset,
}: Props<Item>): ReactElement {
  const { t, i18n } = useTranslation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const { currentData, error, hasNextPage, isFetching, refetch } = list;
  const hasFailed = Boolean(error) && !currentData;
  const heading = title ? (
    <View style={styles.title}>
      <SectionTitle title={title} />
    </View>
  ) : null;

  if (hasFailed || !rows.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.state, { paddingBottom: bottomInset }]}
      >
        {hasFailed && (
          <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />
        )}
        {!hasFailed && !currentData && heading}
        {!hasFailed && (currentData ? empty : skeleton)}
      </ScrollView>
    );
  }

  return (
    <>
      {error && isOnline ? (
        <Notice
          tone="danger"
          message={reasonFor(error)}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
          style={styles.row}
        />
      ) : null}
      {heading}
      <LegendList
        data={rows}
        extraData={i18n.language}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        estimatedItemSize={rowEstimate(rows.length, sizes.conversationRow + spacing.sm)}
        recycleItems={false}
        onEndReached={() => hasNextPage && list.fetchNextPage()}
        ListFooterComponent={list.isFetchingNextPage ? <RowsSkeleton rows={1} /> : null}
        renderScrollComponent={renderScroller}
        style={styles.list}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </>
  );
}

// With the keyboard up for a search, the first tap on a result must open it.
function renderScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} keyboardShouldPersistTaps="handled" />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  state: { flexGrow: 1 },
  title: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  row: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
