import { LegendList } from '@legendapp/list/react-native';
import { earnedPercent } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/useIsOnline';
import { useReason } from '../../api/useReason';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { rowEstimate } from '../../components/rowEstimate';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';
import { useGetEarningsQuery, useListTransactionsInfiniteQuery } from './earningsApi';
import { Overview } from './Overview';
import { TransactionRow } from './TransactionRow';

/** The overview and every transaction, in one list. */
export function Statement(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const earnings = useGetEarningsQuery();
  const list = useListTransactionsInfiniteQuery();
  const lines = list.data?.pages.flatMap(({ items }) => items);

  function retry(): void {
    void earnings.refetch();
    void list.refetch();
  }

  function renderEnd(): ReactElement | null {
    if (list.isError && isOnline) {
      const onPress = list.isFetchNextPageError ? list.fetchNextPage : list.refetch;
      const action = { label: t('common.tryAgain'), onPress };
      return (
        <View style={styles.row}>
          <Notice tone="danger" message={reasonFor(list.error)} action={action} />
        </View>
      );
    }
    if (list.isFetchingNextPage || (!lines && isOnline)) return <RowsSkeleton rows={2} />;
    if (lines?.length !== 0) return null;
    return (
      <EmptyState
        icon={Gift}
        title={t('earnings.empty.title')}
        message={t('earnings.empty.message', { percent: earnedPercent })}
        action={{
          label: t('earnings.empty.action'),
          onPress: () => navigation.navigate('Compose'),
        }}
      />
    );
  }

  if (earnings.error && !earnings.data) {
    return (
      <ErrorState
        reason={reasonFor(earnings.error)}
        retrying={earnings.isFetching}
        onRetry={retry}
      />
    );
  }
  return (
    <LegendList
      data={lines ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TransactionRow line={item} />
        </View>
      )}
      estimatedItemSize={rowEstimate(lines?.length ?? 0, sizes.conversationRow)}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      onEndReached={() => list.hasNextPage && list.fetchNextPage()}
      ListHeaderComponent={
        <Stack gap="md" style={styles.row}>
          <Overview earnings={earnings.data} onPayoutRequested={earnings.refetch} />
          {lines?.length ? <SectionTitle title={t('earnings.transactions')} /> : null}
        </Stack>
      }
      ListFooterComponent={renderEnd()}
      style={styles.list}
      contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom: insets.bottom + spacing.sm }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
