import type { Profile } from '@meanwhile/contract';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { peopleApi } from './peopleApi';

interface Props {
  query: string;
  renderRow(profile: Profile): ReactElement;
}

export function SearchResults({ query, renderRow }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = peopleApi.useSearchPeopleInfiniteQuery(query);
  return (
    <PagedRows
      list={list}
      rows={list.data?.pages.flatMap((page) => page.items) ?? []}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={UserSearch}
          title={t(query ? 'people.noMatchTitle' : 'people.nobodyTitle')}
          message={t(query ? 'people.noMatch' : 'people.nobody', { query })}
        />
      }
      bottomInset={bottom}
    />
  );
}
