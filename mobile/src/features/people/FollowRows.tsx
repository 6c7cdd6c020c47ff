import type { FollowList } from '@meanwhile/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { peopleApi } from './peopleApi';
import { PersonRow } from './PersonRow';

export function FollowRows({ id, kind }: { id: string; kind: FollowList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const list = peopleApi.useListFollowsInfiniteQuery({ id, kind });
  return (
    <PagedRows
      list={list}
      rows={list.currentData?.pages.flatMap((page) => page.items) ?? []}
      renderRow={(profile) => <PersonRow profile={profile} />}
      empty={
        <EmptyState
          icon={UsersRound}
          title={t(`profile.lists.${kind}.emptyTitle`)}
          message={t(`profile.lists.${kind}.empty`)}
          action={{ label: t('people.find'), onPress: () => navigation.navigate('PeopleSearch') }}
        />
      }
      bottomInset={bottom}
    />
  );
}
