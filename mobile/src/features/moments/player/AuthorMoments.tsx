import type { ReactElement } from 'react';
import { useEntries } from '../../posts/list/useEntries';
import { postsApi } from '../../posts/postsApi';
import { usePost } from '../../posts/usePost';
import { Player } from './Player';

interface Props {
  authorId: string;
  postId: string;
  onBack(): void;
}

/** Plays one person's Moments, from the one that was opened. That one leads while no page holds it. */
export function AuthorMoments({ authorId, postId, onBack }: Props): ReactElement {
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: authorId, tab: 'moments' });
  const listed = useEntries(query).map(({ id }) => id);
  const isUnlisted = usePost(postId) && !listed.includes(postId);
  const ids = isUnlisted ? [postId, ...listed] : listed;
  return <Player ids={ids} query={query} startId={postId} onBack={onBack} />;
}
