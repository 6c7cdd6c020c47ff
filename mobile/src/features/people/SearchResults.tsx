import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from './PagedRows';
import { peopleApi } from './peopleApi';
import { PersonRow } from './PersonRow';

interface Props {
  query: string;
  onMessage?(userId: string): void;
}

export function SearchResults({ query, onMessage }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = peopleApi.useSearchPeopleInfiniteQuery(query);
  return (
    <PagedRows
      list={list}
      rows={list.data?.pages.flatMap((page) => page.items) ?? []}
      renderRow={(profile) => <PersonRow profile={profile} onMessage={onMessage} />}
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
