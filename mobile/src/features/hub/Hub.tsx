import type { HubCategory } from '@meanwhile/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { PagedRows } from '../../components/PagedRows';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { useSearch } from '../../components/useSearch';
import { useTabBarInset } from '../../components/useTabBarInset';
import { AgentCard } from './AgentCard';
import { CategoryChips } from './CategoryChips';
import { hubApi } from './hubApi';
import { HubSkeleton } from './HubSkeleton';
import { NoAgents } from './NoAgents';

export function Hub(): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useTabBarInset();
  const { query, field } = useSearch();
  const [category, setCategory] = useState<HubCategory>();
  const list = hubApi.useSearchAgentsInfiniteQuery({ q: query, category });
  const found = list.currentData?.pages.flatMap((page) => page.items) ?? [];
  // An agent whose rating changes between two pages may be on both.
  const agents = [...new Map(found.map((agent) => [agent.id, agent])).values()];

  const { refetch } = list;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function showAll(): void {
    field.onChangeText('');
    setCategory(undefined);
  }

  return (
    <Stack grow gap="sm">
      <Stack gutter gap="sm">
        <SearchField {...field} label={t('hub.search')} />
        <OfflineNotice message={t('hub.offline')} />
      </Stack>
      <CategoryChips value={category} onChange={setCategory} />
      <PagedRows
        list={list}
        rows={agents}
        renderRow={(agent) => <AgentCard agent={agent} />}
        empty={<NoAgents query={query} category={category} onShowAll={showAll} />}
        skeleton={<HubSkeleton />}
        bottomInset={bottomInset}
      />
    </Stack>
  );
}
