import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostList } from '../posts/PostList';
import { postsApi, type FeedTab } from '../posts/postsApi';
import { RingRow } from '../stories/RingRow';
import { storiesOutdated } from '../stories/storiesApi';
import { useBackToTop } from './useBackToTop';

const whenEmpty = {
  following: { icon: Users, leadsTo: 'PeopleSearch' },
  forYou: { icon: Sparkles, leadsTo: 'Compose' },
} as const;

export function Feed({ tab }: { tab: FeedTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const list = useBackToTop();
  const query = postsApi.useGetFeedInfiniteQuery(tab);
  const { icon, leadsTo } = whenEmpty[tab];

  const refetch: typeof query.refetch = (options) => {
    dispatch(storiesOutdated);
    return query.refetch(options);
  };

  return (
    <PostList
      ref={list}
      isFeed
      query={{ ...query, refetch }}
      header={<RingRow />}
      empty={
        <EmptyState
          icon={icon}
          title={t(`posts.flow.empty.${tab}.title`)}
          message={t(`posts.flow.empty.${tab}.message`)}
          action={{
            label: t(`posts.flow.empty.${tab}.action`),
            onPress: () => navigation.navigate(leadsTo),
          }}
        />
      }
    />
  );
}
