import type { Page, Post, RouteInput } from '@meanwhile/contract';
import { api, byCursor } from '../../api/api';
import { posts } from './state/posts';
import { readPage, readPost, run, type Entry } from './state/readPosts';

type TabOf<Name extends 'getFeed' | 'listUserPosts'> = NonNullable<
  NonNullable<RouteInput<Name>['query']>['tab']
>;
export type FeedTab = TabOf<'getFeed'>;
export type ProfileTab = TabOf<'listUserPosts'>;

// A block invalidates `People`, and changes which posts may be seen.
const tags = ['Posts', 'People'] as const;

export const postsApi = api
  .enhanceEndpoints({ addTagTypes: [...tags, 'Feed', 'Replies'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getFeed: build.infiniteQuery<Page<Entry>, FeedTab, string | null>({
        queryFn: ({ queryArg: tab, pageParam }, context) =>
          run(
            context,
            readPage(pageParam, (http, query) =>
              http.call('getFeed', { query: { ...query, tab } }),
            ),
          ),
        infiniteQueryOptions: byCursor,
        providesTags: (_pages, _error, tab) => [...tags, { type: 'Feed', id: tab }],
      }),

      listUserPosts: build.infiniteQuery<
        Page<Entry>,
        { userId: string; tab: ProfileTab },
        string | null
      >({
        queryFn: ({ queryArg: { userId: id, tab }, pageParam }, context) =>
          run(
            context,
            readPage(pageParam, (http, query) =>
              http.call('listUserPosts', { params: { id }, query: { ...query, tab } }),
            ),
          ),
        infiniteQueryOptions: byCursor,
        providesTags: tags,
      }),

      listMoments: build.infiniteQuery<Page<Entry>, void, string | null>({
        queryFn: ({ pageParam }, context) =>
          run(
            context,
            readPage(pageParam, (http, query) => http.call('listMoments', { query })),
          ),
        infiniteQueryOptions: byCursor,
        providesTags: tags,
      }),

      listSavedPosts: build.infiniteQuery<Page<Entry>, void, string | null>({
        queryFn: ({ pageParam }, context) =>
          run(
            context,
            readPage(pageParam, (http, query) => http.call('listSavedPosts', { query })),
          ),
        infiniteQueryOptions: byCursor,
        providesTags: tags,
      }),

      listReplies: build.infiniteQuery<Page<Entry>, string, string | null>({
        queryFn: ({ queryArg: id, pageParam }, context) =>
          run(
            context,
            readPage(pageParam, (http, query) =>
              http.call('listReplies', { params: { id }, query }),
            ),
          ),
        infiniteQueryOptions: byCursor,
        providesTags: [...tags, 'Replies'],
      }),

      getPost: build.query<Entry, string>({
        queryFn: (id, context) => run(context, readPost(id)),
        providesTags: [...tags, 'Replies'],
      }),

      createPost: build.mutation<Post, RouteInput<'createPost'>['body']>({
        queryFn: (body, context) =>
          run(context, async (dispatch, _getState, { http }) => {
            const post = await http.call('createPost', { body });
            dispatch(posts.actions.written({ post, onTopAt: Date.now() }));
            return post;
          }),
      }),

      deletePost: build.mutation<void, string>({
        queryFn: (id, context) =>
          run(context, async (dispatch, _getState, { http }) => {
            const answer = await http.call('deletePost', { params: { id } });
            dispatch(posts.actions.removed(id));
            return answer;
          }),
      }),

      setPostHidden: build.mutation<void, { id: string; isHidden: boolean }>({
        queryFn: ({ id, isHidden }, context) =>
          run(context, async (dispatch, _getState, { http }) => {
            const answer = await http.call(isHidden ? 'hidePost' : 'unhidePost', {
              params: { id },
            });
            dispatch(posts.actions.hid({ id, isHidden }));
            return answer;
          }),
      }),
    }),
  });
