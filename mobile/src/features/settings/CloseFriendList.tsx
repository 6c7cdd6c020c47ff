import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedRows';
import { peopleApi } from '../people/peopleApi';
import { FriendChoice } from './FriendChoice';

/** Someone who is removed stays until the list is opened again, so that a slip can be undone. */
export function CloseFriendList(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = peopleApi.useListCloseFriendsInfiniteQuery();
  return (
    <PagedRows
      list={list}
      rows={list.data?.pages.flatMap((page) => page.items) ?? []}
      renderRow={(profile) => <FriendChoice profile={profile} />}
      empty={
        <EmptyState
          icon={Star}
          title={t('settings.closeFriends.emptyTitle')}
          message={t('settings.closeFriends.empty')}
        />
      }
      bottomInset={bottom}
    />
  );
}
