import type { CaseAction, ModerationCase } from '@meanwhile/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { useWatching } from '../posts/replies/useWatching';
import { CaseCard } from './CaseCard';
import { DecisionSheet } from './DecisionSheet';
import { moderationApi } from './moderationApi';

export function CaseList(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = moderationApi.useListCasesInfiniteQuery(undefined, useWatching());
  const [asked, setAsked] = useState<{ item: ModerationCase; action: CaseAction }>();
  return (
    <>
      <PagedRows
        list={list}
        rows={list.data?.pages.flatMap((page) => page.items) ?? []}
        renderRow={(item) => (
          <CaseCard item={item} onAction={(action) => setAsked({ item, action })} />
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.noCasesTitle')}
            message={t('moderation.noCases')}
            action={{ label: t('moderation.checkAgain'), onPress: list.refetch }}
          />
        }
        skeleton={<CardsSkeleton gutter count={3} />}
        bottomInset={bottom}
      />
      {asked && <DecisionSheet {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}
