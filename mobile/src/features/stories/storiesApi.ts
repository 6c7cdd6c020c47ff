import type { Page, Post } from '@meanwhile/contract';
import { byCursor } from '../../api/api';
import { failedWith } from '../../api/failure';
import type { AppThunk, Listen } from '../../app/storeTypes';
import { postsApi } from '../posts/postsApi';
import { posts } from '../posts/state/posts';
import { readPage, run, type Entry } from '../posts/state/readPosts';

export const storiesApi = postsApi.enhanceEndpoints({ addTagTypes: ['Stories'] }).injectEndpoints({
  endpoints: (build) => ({
    listStories: build.infiniteQuery<Page<Entry>, void, string | null>({
      queryFn: ({ pageParam }, context) =>
        run(
          context,
          readPage(pageParam, (http, query) => http.call('listStories', { query })),
        ),
      infiniteQueryOptions: byCursor,
      providesTags: ['Stories', 'Posts', 'People', { type: 'Feed', id: 'following' }],
    }),

    setHighlight: build.mutation<Post, Pick<Post, 'id' | 'isHighlight'>>({
      queryFn: ({ id, isHighlight }, context) =>
        run(context, async (dispatch, _getState, { http }) => {
          const post = await http.call('updatePost', { params: { id }, body: { isHighlight } });
          dispatch(posts.actions.written({ post, onTopAt: Date.now() }));
          return post;
        }),
    }),
  }),
});

export const storiesOutdated = storiesApi.util.invalidateTags(['Stories']);

export function sendStorySeen(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.call('markStorySeen', { params: { id } }).catch((error: unknown) => {
      // One that was watched offline may have ended since.
      if (!failedWith(error, 'not_found')) throw error;
    });
    dispatch(
      storiesApi.util.updateQueryData('listStories', undefined, ({ pages }) => {
        const entry = pages.flatMap(({ items }) => items).find((one) => one.id === id);
        if (entry) entry.isSeen = true;
      }),
    );
  };
}

export function storyListeners(listen: Listen): void {
  listen({
    actionCreator: posts.actions.written,
    effect({ payload: { post } }, { dispatch }) {
      if (post.type !== 'story') return;
      dispatch(storiesOutdated);
      void dispatch(
        postsApi.endpoints.listUserPosts.initiate(
          { userId: post.authorId, tab: 'highlights' },
          { subscribe: false, forceRefetch: true },
        ),
      );
    },
  });
}
