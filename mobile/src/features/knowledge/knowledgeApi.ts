import type { KnowledgeItem, noteFields, Page } from '@meanwhile/contract';
import type { z } from 'zod';
import { api, byCursor, fromRoute } from '../../api/api';

export type Note = z.infer<typeof noteFields>;
type NewNote = Note & { clientId: string };
type ChangedNote = Note & { id: string };

const knowledgeApi = api
  .enhanceEndpoints({ addTagTypes: ['Knowledge', 'Activity'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listKnowledge: build.infiniteQuery<Page<KnowledgeItem>, void, string | null>({
        infiniteQueryOptions: byCursor,
        ...fromRoute('listKnowledge', ({ pageParam }: { pageParam: string | null }) => ({
          query: { cursor: pageParam ?? undefined },
        })),
        providesTags: ['Knowledge'],
      }),
      addNote: build.mutation<KnowledgeItem, NewNote>({
        ...fromRoute('addKnowledge', (note: NewNote) => ({
          body: { ...note, kind: 'note' as const },
        })),
        invalidatesTags: ['Knowledge'],
      }),
      // Activity names the notes that each reply drew on.
      updateNote: build.mutation<KnowledgeItem, ChangedNote>({
        ...fromRoute('updateKnowledge', ({ id, ...body }: ChangedNote) => ({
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
  useAddNoteMutation,
  useUpdateNoteMutation,
  useDeleteKnowledgeMutation,
} = knowledgeApi;
