import type { Page, Post } from '@meanwhile/contract';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../app/hooks';
import { selectPost } from '../state/posts';
import type { Entry } from '../state/readPosts';

/** What the hook of one of `postsApi`'s lists returns. */
export interface ListQuery {
  currentData?: { pages: Page<Entry>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): Promise<{ error?: unknown }>;
}

/** Each post of a list once, without those that have gone since it was read. */
export function useEntries(
  { currentData }: ListQuery,
  belongs: (post: Post) => boolean = () => true,
): Entry[] {
  return useAppSelector((state) => {
    const entries = new Map<string, Entry>();
    for (const entry of currentData?.pages.flatMap((page) => page.items) ?? []) {
      const post = selectPost(state, entry.id);
      if (post && belongs(post) && !entries.has(entry.id)) entries.set(entry.id, entry);
    }
    return [...entries.values()];
  }, shallowEqual);
}
