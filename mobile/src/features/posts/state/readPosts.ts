import type { ListedPost, Page, Person, Post, Reply, Story } from '@meanwhile/contract';
import { outcomeOf } from '../../../api/api';
import { failedWith } from '../../../api/failure';
import type { HttpClient } from '../../../api/httpClient';
import type { AppDispatch, AppThunk } from '../../../app/storeTypes';
import { posts } from './posts';

/** A post's place in a list. The post itself is in the `posts` slice. */
export interface Entry {
  id: string;
  repostedBy?: Person | null;
  answerIds?: string[];
  isSeen?: boolean;
}

type Listed = Post & Partial<ListedPost & Reply & Story>;

/** Runs a thunk as a `queryFn`. */
export function run<Data>(
  { dispatch }: { dispatch: unknown },
  thunk: AppThunk<Promise<Data>>,
): ReturnType<typeof outcomeOf<Data>> {
  return outcomeOf((dispatch as AppDispatch)(thunk));
}

export function readPage(
  cursor: string | null,
  ask: (http: HttpClient, query: { cursor?: string }) => Promise<Page<Listed>>,
): AppThunk<Promise<Page<Entry>>> {
  return async (dispatch, getState, { http }) => {
    const askedIn = getState().posts.revision;
    const page = await ask(http, { cursor: cursor ?? undefined });
    const found: Post[] = [];
    const items = page.items.map(({ repostOfId: _id, repostedBy, answers, isSeen, ...post }) => {
      found.push(post, ...(answers ?? []));
      return { id: post.id, repostedBy, isSeen, answerIds: answers?.map(({ id }) => id) };
    });
    dispatch(
      posts.actions.read({ posts: found, askedIn, onTopAt: cursor ? undefined : Date.now() }),
    );
    return { ...page, items };
  };
}

export function readPost(id: string): AppThunk<Promise<Entry>> {
  return async (dispatch, getState, { http }) => {
    const askedIn = getState().posts.revision;
    try {
      const post = await http.call('getPost', { params: { id } });
      dispatch(posts.actions.read({ posts: [post], askedIn, onTopAt: Date.now() }));
      return { id };
    } catch (error) {
      if (failedWith(error, 'not_found')) dispatch(posts.actions.removed(id));
      throw error;
    }
  };
}
