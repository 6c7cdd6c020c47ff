import type { ReactElement } from 'react';
import { useBackToTop, type TopHandle } from '../../flow/useBackToTop';
import { useEntries } from '../../posts/list/useEntries';
import { postsApi } from '../../posts/postsApi';
import { Player } from './Player';

export function MomentsFeed(): ReactElement {
  const player = useBackToTop<TopHandle>();
  const query = postsApi.useListMomentsInfiniteQuery();
  const ids = useEntries(query).map(({ id }) => id);
  return <Player ref={player} isFeed ids={ids} query={query} />;
}
