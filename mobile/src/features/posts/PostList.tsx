import { type ReactElement, type Ref } from 'react';
import { useBottomInset } from '../../components/useTabBarInset';
import { PostCard } from './card/PostCard';
import { EntryList, type ListHandle, type Rows } from './list/EntryList';
import { PostSkeleton } from './list/PostSkeleton';
import { useEntries, type ListQuery } from './list/useEntries';
import type { Entry } from './state/readPosts';

interface Props {
  ref?: Ref<ListHandle>;
  query: ListQuery;
  /** Scrolls with the posts, and brings its own gutters. */
  header?: ReactElement;
  empty: ReactElement;
  /** In a feed, a post can be hidden. */
  isFeed?: boolean;
}

export function cardRows(entries: Entry[], isFeed?: boolean): Rows {
  return {
    entries,
    renderEntry: ({ id, repostedBy }) => (
      <PostCard postId={id} repostedBy={repostedBy} isInFeed={isFeed} />
    ),
    skeleton: <PostSkeleton />,
  };
}

/** Runs to the bottom of its screen, and ends clear of the tab bar or the home bar. */
export function PostList({ empty, isFeed, ...list }: Props): ReactElement {
  const entries = useEntries(list.query);
  const bottomInset = useBottomInset();
  return (
    <EntryList
      {...list}
      {...cardRows(entries, isFeed)}
      empty={entries.length ? undefined : empty}
      bottomInset={bottomInset}
    />
  );
}
