import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { peopleApi } from '../people/peopleApi';
import { PeopleList } from '../people/PeopleList';
import { FriendChoice } from './FriendChoice';

/** Someone who is removed stays until the list is opened again, so that a slip can be undone. */
export function CloseFriendList({ onSearch }: { onSearch(): void }): ReactElement {
  const { t } = useTranslation();
  const list = peopleApi.useListCloseFriendsInfiniteQuery();
  return (
    <PeopleList
      list={list}
      renderRow={(profile) => <FriendChoice profile={profile} />}
      empty={
        <EmptyState
          icon={Star}
          title={t('settings.closeFriends.emptyTitle')}
          message={t('settings.closeFriends.empty')}
          action={{ label: t('people.startSearch'), onPress: onSearch }}
        />
      }
    />
  );
}
