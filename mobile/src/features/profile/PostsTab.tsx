import type { FullProfile } from '@meanwhile/contract';
import Images from 'lucide-react-native/icons/images';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostList } from '../posts/PostList';
import { postsApi } from '../posts/postsApi';

export interface TabProps {
  profile: FullProfile;
  isOwn: boolean;
  /** A tab is the screen's one list, so the top of the profile scrolls with it. */
  header: ReactElement;
}

export function PostsTab({ profile, isOwn, header }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: profile.id, tab: 'posts' });
  const { refetch } = query;
  const compose = {
    label: t('profile.tabs.posts.create'),
    onPress: () => navigation.navigate('Compose'),
  };

  // Another count means other posts: a follow, for one, reveals those meant for followers.
  useEffect(() => void refetch(), [profile.counts.posts, refetch]);

  return (
    <PostList
      query={query}
      header={header}
      empty={
        <EmptyState
          icon={Images}
          title={t('profile.tabs.posts.emptyTitle')}
          message={t(isOwn ? 'profile.tabs.posts.emptyOwn' : 'profile.tabs.posts.empty', {
            name: profile.displayName,
          })}
          action={isOwn ? compose : undefined}
        />
      }
    />
  );
}
