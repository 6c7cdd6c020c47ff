import type { FollowList, Page, Person, Profile, Suggestion } from '@meanwhile/contract';
import { api, byCursor, fromRoute, outcomeOf } from '../../api/api';
import type { Services } from '../../api/services';
import type { AppDispatch, AppThunk } from '../../app/storeTypes';

interface RelationChange {
  id: string;
  relation: 'isFollowing' | 'isCloseFriend';
  isOn: boolean;
}

const SEARCHES_LAST_SECONDS = 60;

const atCursor = ({ pageParam }: { pageParam: string | null }): { query: { cursor?: string } } => ({
  query: { cursor: pageParam ?? undefined },
});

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

    suggestPeople: build.infiniteQuery<Page<Suggestion>, void, string | null>({
      ...fromRoute<'suggestPeople', unknown>('suggestPeople'),
      infiniteQueryOptions: byCursor,
      providesTags: ['People'],
    }),

    listFollows: build.infiniteQuery<
      Page<Profile>,
      { id: string; kind: FollowList },
      string | null
    >({
      queryFn({ queryArg: { id, kind }, pageParam }, { extra }) {
        const route = kind === 'followers' ? 'listFollowers' : 'listFollowing';
        const input = { params: { id }, query: { cursor: pageParam ?? undefined } };
        return outcomeOf((extra as Services).http.call(route, input));
      },
      infiniteQueryOptions: byCursor,
      providesTags: ['People'],
    }),

    listBlocked: build.infiniteQuery<Page<Person>, void, string | null>({
      ...fromRoute('listBlocked', atCursor),
      infiniteQueryOptions: byCursor,
      providesTags: ['People'],
    }),

    listCloseFriends: build.infiniteQuery<Page<Profile>, void, string | null>({
      ...fromRoute('listCloseFriends', atCursor),
      infiniteQueryOptions: byCursor,
      providesTags: ['People'],
    }),

    getProfile: build.query({
      ...fromRoute('getProfile', (id: string) => ({ params: { id } })),
      providesTags: ['People'],
    }),

    setCloseFriend: build.mutation<void, Omit<RelationChange, 'relation'>>({
      queryFn({ id, isOn }, { extra }) {
        const route = isOn ? 'addCloseFriend' : 'removeCloseFriend';
        return outcomeOf((extra as Services).http.call(route, { params: { id } }));
      },
      async onQueryStarted(change, { dispatch, queryFulfilled }) {
        if ('data' in (await outcomeOf(queryFulfilled)))
          (dispatch as AppDispatch)(showEverywhere({ ...change, relation: 'isCloseFriend' }));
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

export function reloadProfile(id: string): AppThunk {
  return (dispatch) => {
    void dispatch(
      peopleApi.endpoints.getProfile.initiate(id, { subscribe: false, forceRefetch: true }),
    );
  };
}

export function sendFollow(id: string, isOn: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.call(isOn ? 'follow' : 'unfollow', { params: { id } });
    dispatch(showEverywhere({ id, relation: 'isFollowing', isOn }));
    // A follower may see more posts, and only the server can count them.
    dispatch(reloadProfile(id));
  };
}

/** Patched in place, since fetching again would reorder the suggestions under the person's thumb. */
function showEverywhere({ id, relation, isOn }: RelationChange): AppThunk {
  const { selectCachedArgsForQuery, updateQueryData } = peopleApi.util;
  const patch = (profile: Profile): void => {
    if (profile.id === id) profile[relation] = isOn;
  };
  const patchList = ({ pages }: { pages: Page<Profile>[] }): void =>
    pages.forEach((page) => page.items.forEach(patch));

  return (dispatch, getState) => {
    dispatch(
      updateQueryData('getProfile', id, (profile) => {
        const wasFollowing = profile.isFollowing;
        patch(profile);
        profile.counts.followers += Number(profile.isFollowing) - Number(wasFollowing);
      }),
    );
    dispatch(updateQueryData('suggestPeople', undefined, patchList));
    dispatch(updateQueryData('listCloseFriends', undefined, patchList));
    for (const query of selectCachedArgsForQuery(getState(), 'searchPeople'))
      dispatch(updateQueryData('searchPeople', query, patchList));
    for (const list of selectCachedArgsForQuery(getState(), 'listFollows'))
      dispatch(updateQueryData('listFollows', list, patchList));
  };
}
