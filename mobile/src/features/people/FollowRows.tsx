import type { FollowList } from '@meanwhile/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { peopleApi } from './peopleApi';
import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';

export function FollowRows({ id, kind }: { id: string; kind: FollowList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = peopleApi.useListFollowsInfiniteQuery({ id, kind });
  return (
    <PeopleList
      list={list}
      renderRow={(profile) => <PersonRow profile={profile} />}
      empty={
        <EmptyState
          icon={UsersRound}
          title={t(`profile.lists.${kind}.emptyTitle`)}
          message={t(`profile.lists.${kind}.empty`)}
          action={{ label: t('people.find'), onPress: () => navigation.navigate('PeopleSearch') }}
        />
      }
    />
  );
}
