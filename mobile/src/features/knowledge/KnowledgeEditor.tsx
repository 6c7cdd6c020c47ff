import type { KnowledgeItem } from '@meanwhile/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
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
import { AddNote } from './AddNote';
import { EditNoteSheet } from './EditNoteSheet';
import { useListKnowledgeInfiniteQuery } from './knowledgeApi';
import { NoteCard } from './NoteCard';

const NOTES_BEFORE_IDEAS_GO = 3;

export function KnowledgeEditor(): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useListKnowledgeInfiniteQuery();
  const isOnline = useIsOnline();
  const [edited, setEdited] = useState<KnowledgeItem>();

  if (!data) {
    if (!error) return <NotesSkeleton />;
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  }

  const items = data.pages.flatMap((page) => page.items);
  return (
    <Stack gap="md">
      <AddNote withIdeas={items.length < NOTES_BEFORE_IDEAS_GO} />
      {items.length === 0 && (
        <Card>
          <RowSummary
            icon={BookOpen}
            tone="accent"
            title={t('studio.knowledge.emptyTitle')}
            subtitle={t('studio.knowledge.empty')}
          />
        </Card>
      )}
      <Stack gap="sm">
        {items.map((item) => (
          <NoteCard key={item.id} item={item} onPress={() => setEdited(item)} />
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
      {edited && <EditNoteSheet item={edited} onClose={() => setEdited(undefined)} />}
    </Stack>
  );
}

function NotesSkeleton(): ReactElement {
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
