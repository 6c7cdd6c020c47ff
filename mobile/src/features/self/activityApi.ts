import type { AgentAction, AwaySummary, Page } from '@meanwhile/contract';
import { api, byCursor, fromRoute } from '../../api/api';

export const activityApi = api
  .enhanceEndpoints({ addTagTypes: ['Activity', 'AwaySummary'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listActivity: build.infiniteQuery<Page<AgentAction>, void, string | null>({
        infiniteQueryOptions: byCursor,
        ...fromRoute('listActivity', ({ pageParam }: { pageParam: string | null }) => ({
          query: { cursor: pageParam ?? undefined },
        })),
        providesTags: ['Activity'],
      }),
      getAwaySummary: build.query<AwaySummary, void>({
        ...fromRoute('getAwaySummary'),
        providesTags: ['Activity', 'AwaySummary'],
      }),
      markSummarySeen: build.mutation<void, void>({
        ...fromRoute('markSummarySeen'),
        invalidatesTags: ['AwaySummary'],
      }),
      deleteGreeting: build.mutation<void, string>(
        fromRoute('deleteGreeting', (id: string) => ({ params: { id } })),
      ),
      dismissNeedsYou: build.mutation<void, string>({
        ...fromRoute('dismissNeedsYou', (id: string) => ({ params: { id } })),
        invalidatesTags: ['Activity'],
      }),
    }),
  });

export const {
  useListActivityInfiniteQuery,
  useGetAwaySummaryQuery,
  useMarkSummarySeenMutation,
  useDeleteGreetingMutation,
  useDismissNeedsYouMutation,
} = activityApi;
