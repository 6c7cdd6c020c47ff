import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { OfflineNotice } from '../../api/OfflineNotice';
import { spacing } from '../../theme/tokens';
import { PagedRows } from './PagedRows';
import { peopleApi } from './peopleApi';
import { PersonRow } from './PersonRow';
import { useSearch } from './useSearch';

export function PeopleSearch({ onChoose }: { onChoose(userId: string): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { query, field } = useSearch();
  const list = peopleApi.useSearchPeopleInfiniteQuery(query);
  const people = list.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <Stack grow gap="md">
      <Stack gutter gap="sm">
        <SearchField {...field} label={t('people.search')} placeholder={t('people.searchHint')} />
        <OfflineNotice />
        {!query && people.length > 0 && <SectionTitle title={t('people.suggested')} />}
      </Stack>
      <PagedRows
        list={list}
        rows={people}
        renderRow={(profile) => <PersonRow profile={profile} onChoose={onChoose} />}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t(query ? 'people.noMatchTitle' : 'people.nobodyTitle')}
            message={t(query ? 'people.noMatch' : 'people.nobody', { query })}
          />
        }
        bottomInset={insets.bottom + spacing.sm}
      />
    </Stack>
  );
}
