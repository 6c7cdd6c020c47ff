import type { Suggestion } from '@meanwhile/contract';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { peopleApi } from './peopleApi';
import { PersonRow } from './PersonRow';

export function Suggestions(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = peopleApi.useSuggestPeopleInfiniteQuery();

  function reasonFor({ followsYou, sharedFollows: count }: Suggestion): string | undefined {
    if (followsYou) return t('profile.followsYou');
    return count ? t('people.sharedFollows', { count }) : undefined;
  }

  return (
    <PagedRows
      list={list}
      rows={list.data?.pages.flatMap((page) => page.items) ?? []}
      renderRow={(person) => <PersonRow profile={person} note={reasonFor(person)} />}
      empty={
        <EmptyState
          icon={UserSearch}
          title={t('people.nobodyTitle')}
          message={t('people.nobody')}
        />
      }
      bottomInset={bottom}
    />
  );
}
