import type { Decision } from '@meanwhile/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { DecisionCard } from './DecisionCard';
import { moderationApi } from './moderationApi';
import { RestoreSheet } from './RestoreSheet';

export function DecisionList({ onOpenCases }: { onOpenCases(): void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = moderationApi.useListDecisionsInfiniteQuery();
  const [undoing, setUndoing] = useState<Decision>();
  return (
    <>
      <PagedRows
        list={list}
        rows={list.data?.pages.flatMap((page) => page.items) ?? []}
        renderRow={(decision) => (
          <DecisionCard decision={decision} onUndo={() => setUndoing(decision)} />
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.noDecisionsTitle')}
            message={t('moderation.noDecisions')}
            action={{ label: t('moderation.seeCases'), onPress: onOpenCases }}
          />
        }
        skeleton={<CardsSkeleton gutter count={3} />}
        bottomInset={bottom}
      />
      {undoing && <RestoreSheet decision={undoing} onClose={() => setUndoing(undefined)} />}
    </>
  );
}
