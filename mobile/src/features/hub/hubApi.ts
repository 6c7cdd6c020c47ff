import type { HubAgent, HubCategory, Page } from '@meanwhile/contract';
import { api, byCursor, fromRoute } from '../../api/api';
import type { AppThunk } from '../../app/storeTypes';

interface Search {
  q: string;
  category?: HubCategory;
}

interface Rating {
  id: string;
  stars: number;
}

export const hubApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchAgents: build.infiniteQuery<Page<HubAgent>, Search, string | null>({
      infiniteQueryOptions: byCursor,
      providesTags: ['People'],
      ...fromRoute(
        'searchAgents',
        ({ queryArg, pageParam }: { queryArg: Search; pageParam: string | null }) => ({
          query: { ...queryArg, cursor: pageParam ?? undefined },
        }),
      ),
    }),
    getAgent: build.query({
      ...fromRoute('getAgent', (id: string) => ({ params: { id } })),
      providesTags: ['People'],
    }),
    rateAgent: build.mutation(
      fromRoute('rateAgent', ({ id, stars }: Rating) => ({ params: { id }, body: { stars } })),
    ),
  }),
});

export function reloadAgent(id: string): AppThunk<unknown> {
  return hubApi.endpoints.getAgent.initiate(id, { subscribe: false, forceRefetch: true });
}

export function unlistAgentOf(ownerId: string): AppThunk {
  const { selectCachedArgsForQuery, updateQueryData } = hubApi.util;
  const unlist = ({ pages }: { pages: Page<HubAgent>[] }): void => {
    for (const page of pages) page.items = page.items.filter(({ owner }) => owner.id !== ownerId);
  };
  return (dispatch, getState) => {
    for (const search of selectCachedArgsForQuery(getState(), 'searchAgents'))
      dispatch(updateQueryData('searchAgents', search, unlist));
  };
}
