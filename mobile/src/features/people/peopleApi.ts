import type { Page, Profile } from '@meanwhile/contract';
import { api, byCursor, fromRoute, outcomeOf } from '../../api/api';
import type { Services } from '../../api/services';
import type { AppDispatch, AppThunk } from '../../app/storeTypes';

const relationRoutes = {
  isFollowing: { on: 'follow', off: 'unfollow' },
  isCloseFriend: { on: 'addCloseFriend', off: 'removeCloseFriend' },
} as const;

export interface RelationChange {
  id: string;
  relation: keyof typeof relationRoutes;
  isOn: boolean;
}

const SEARCHES_LAST_SECONDS = 60;

export const peopleApi = api.enhanceEndpoints({ addTagTypes: ['People'] }).injectEndpoints({
  endpoints: (build) => ({
    searchPeople: build.infiniteQuery<Page<Profile>, string, string | null>({
      ...fromRoute('searchPeople', (page: { queryArg: string; pageParam: string | null }) => ({
        query: { q: page.queryArg, cursor: page.pageParam ?? undefined },
      })),
      infiniteQueryOptions: byCursor,
      keepUnusedDataFor: SEARCHES_LAST_SECONDS,
      providesTags: ['People'],
    }),

    getProfile: build.query({
      ...fromRoute('getProfile', (id: string) => ({ params: { id } })),
      providesTags: ['People'],
    }),

    setRelation: build.mutation<void, RelationChange>({
      queryFn({ id, relation, isOn }, { extra }) {
        const route = relationRoutes[relation][isOn ? 'on' : 'off'];
        return outcomeOf((extra as Services).http.call(route, { params: { id } }));
      },
      async onQueryStarted(change, { dispatch, queryFulfilled }) {
        if ('data' in (await outcomeOf(queryFulfilled)))
          (dispatch as AppDispatch)(showEverywhere(change));
      },
    }),

    setBlocked: build.mutation<void, { id: string; isBlocked: boolean }>({
      queryFn: ({ id, isBlocked }, { extra }) =>
        outcomeOf(
          (extra as Services).http.call(isBlocked ? 'block' : 'unblock', { params: { id } }),
        ),
      invalidatesTags: ['People'],
    }),
  }),
});

/** Patched in place, since fetching again would reorder the suggestions under the person's thumb. */
function showEverywhere({ id, relation, isOn }: RelationChange): AppThunk {
  const { selectCachedArgsForQuery, updateQueryData } = peopleApi.util;
  const patch = (profile: Profile): void => {
    if (profile.id === id) profile[relation] = isOn;
  };
  return (dispatch, getState) => {
    dispatch(updateQueryData('getProfile', id, patch));
    for (const query of selectCachedArgsForQuery(getState(), 'searchPeople')) {
      dispatch(
        updateQueryData('searchPeople', query, ({ pages }) =>
          pages.forEach((page) => page.items.forEach(patch)),
        ),
      );
    }
  };
}
