import type { KnowledgeItem, RouteAnswer } from '@meanwhile/contract';
import { api, byCursor, fromRoute } from '../../api/api';
import type { ItemFields } from './itemFields';

/** Where a new item's text comes from. */
export type Origin = { clientId: string } & (
  { kind: 'note'; text: string; actionId?: string } | { kind: 'file'; uploadId: string }
);
type NewItem = ItemFields & Origin;
type ChangedItem = ItemFields & { id: string };

const knowledgeApi = api
  .enhanceEndpoints({ addTagTypes: ['Knowledge', 'Activity'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listKnowledge: build.infiniteQuery<RouteAnswer<'listKnowledge'>, string, string | null>({
        infiniteQueryOptions: byCursor,
        ...fromRoute(
          'listKnowledge',
          ({ queryArg, pageParam }: { queryArg: string; pageParam: string | null }) => ({
            query: { q: queryArg, cursor: pageParam ?? undefined },
          }),
        ),
        providesTags: ['Knowledge'],
      }),
      // Activity names the notes that each reply drew on, and says which entries were taught.
      addKnowledge: build.mutation<KnowledgeItem, NewItem>({
        ...fromRoute('addKnowledge', (body: NewItem) => ({ body })),
        invalidatesTags: ['Knowledge', 'Activity'],
      }),
      updateKnowledge: build.mutation<KnowledgeItem, ChangedItem>({
        ...fromRoute('updateKnowledge', ({ id, ...body }: ChangedItem) => ({
          params: { id },
          body,
        })),
        invalidatesTags: ['Knowledge', 'Activity'],
      }),
      deleteKnowledge: build.mutation<void, string>({
        ...fromRoute('deleteKnowledge', (id: string) => ({ params: { id } })),
        invalidatesTags: ['Knowledge', 'Activity'],
      }),
    }),
  });

export const {
  useListKnowledgeInfiniteQuery,
  useAddKnowledgeMutation,
  useUpdateKnowledgeMutation,
  useDeleteKnowledgeMutation,
} = knowledgeApi;
