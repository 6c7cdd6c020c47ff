import { useState } from 'react';
import { useAppSelector } from '../../app/hooks';
import { postsApi, type FeedTab } from '../posts/postsApi';
import { selectPost } from '../posts/state/posts';
import { selectMyId } from '../session/sessionSlice';

/** Flow opens on Following, or on For you while nobody else's post is there. */
export function useFeedTab(): [FeedTab, (tab: FeedTab) => void] {
  const firstPage = postsApi.useGetFeedInfiniteQuery('following').data?.pages[0];
  const hasOthers = useAppSelector((state) =>
    firstPage?.items.some(({ id }) => selectPost(state, id)?.authorId !== selectMyId(state)),
  );
  const [tab, setTab] = useState<FeedTab>();
  if (!tab && firstPage) setTab(hasOthers ? 'following' : 'forYou');
  return [tab ?? 'following', setTab];
}
