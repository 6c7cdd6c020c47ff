import type { KnowledgeItem } from '@meanwhile/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { useReason } from '../../api/useReason';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { RowSummary } from '../../components/RowSummary';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { ItemCard } from './ItemCard';
import { useListKnowledgeInfiniteQuery } from './knowledgeApi';

interface Props {
  query: string;
  onOpen(item: KnowledgeItem): void;
}

export function ItemList({ query, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const {
    currentData: data,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useListKnowledgeInfiniteQuery(query);
  const isOnline = useIsOnline();

  if (!data) {
    if (!error) return <ItemsSkeleton />;
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  }

  const items = data.pages.flatMap((page) => page.items);
  return (
    <Stack gap="md">
      {items.length === 0 && (
        <Card>
          <RowSummary
            icon={query ? SearchX : BookOpen}
            tone="accent"
            title={t(query ? 'studio.knowledge.noMatchTitle' : 'studio.knowledge.emptyTitle')}
            subtitle={t(query ? 'studio.knowledge.noMatch' : 'studio.knowledge.empty')}
          />
        </Card>
      )}
      <Stack gap="sm">
        {items.map((item) => (
          <ItemCard key={item.id} item={item} onPress={() => onOpen(item)} />
        ))}
      </Stack>
      {error && isOnline && (
        <Notice
          tone="danger"
          message={reasonFor(error)}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
        />
      )}
      {hasNextPage && (
        <Button
          variant="ghost"
          label={t('studio.knowledge.showMore')}
          disabled={!isOnline}
          loading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </Stack>
  );
}

function ItemsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map((place) => (
        <Card key={place} gap="md">
          <Skeleton width="45%" />
          <Skeleton />
          <Skeleton width="25%" />
        </Card>
      ))}
    </Stack>
  );
}
