import type { Conversation, Page } from '@meanwhile/contract';
import { original, type UnknownAction } from '@reduxjs/toolkit';
import { api, byCursor, fromRoute, outcomeOf } from '../../../api/api';
import { selectClockLeadMs } from '../../../api/connectionSlice';
import type { Services } from '../../../api/services';
import type { RootState } from '../../../app/storeTypes';
import { fetchHistory } from './fetchHistory';
import { mergeHistory, type History } from './history';

const byId = (id: string): { params: { id: string } } => ({ params: { id } });

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The one copy of each conversation. Rows read it without subscribing, so it never expires. */
    getConversation: build.query({
      ...fromRoute('getConversation', byId),
      keepUnusedDataFor: Infinity,
    }),

    listConversationIds: build.infiniteQuery<Page<string>, string, string | null>({
      infiniteQueryOptions: byCursor,
      async queryFn({ queryArg: q, pageParam }, { dispatch, extra }) {
        const query = { q, cursor: pageParam ?? undefined };
        const outcome = await outcomeOf(
          (extra as Services).http.call('listConversations', { query }),
        );
        if ('error' in outcome) return outcome;
        const { items, nextCursor } = outcome.data;
        dispatch(keepConversations(items));
        return { data: { items: items.map(({ id }) => id), nextCursor } };
      },
    }),

    /** Fetching it again catches up, and keeps the older pages already loaded. */
    getHistory: build.query<History, string>({
      queryFn(id, { extra, getState }) {
        const state = getState() as RootState;
        const now = Date.now() + selectClockLeadMs(state);
        return outcomeOf(fetchHistory((extra as Services).http, id, selectHistory(state, id), now));
      },
      merge(draft, news) {
        const held = original(draft) ?? draft;
        return news.loadedAt
          ? mergeHistory(news, { deletedIds: held.deletedIds })
          : mergeHistory(held, news);
      },
    }),

    loadOlderMessages: build.mutation(
      fromRoute('listMessages', ({ id, cursor }: { id: string; cursor: string }) => ({
        params: { id },
        query: { cursor },
      })),
    ),

    openConversation: build.mutation(
      fromRoute('openConversation', (userId: string) => ({ body: { userId } })),
    ),
    deleteChatMessage: build.mutation(fromRoute('deleteMessage', byId)),
    takeOver: build.mutation(fromRoute('takeOver', byId)),
    handBack: build.mutation(fromRoute('handBack', byId)),
    replyNow: build.mutation(fromRoute('replyNow', byId)),
  }),
});

export function keepConversations(conversations: Conversation[]): UnknownAction {
  return chatApi.util.upsertQueryEntries(
    conversations.map((value) => ({
      endpointName: 'getConversation' as const,
      arg: value.id,
      value,
    })),
  );
}

export function selectConversation(state: RootState, id: string): Conversation | undefined {
  return chatApi.endpoints.getConversation.select(id)(state).data;
}

export function selectConversationIdsWith(state: RootState, personId: string): string[] {
  return chatApi.util
    .selectCachedArgsForQuery(state, 'getConversation')
    .filter((id) => selectConversation(state, id)?.peer.id === personId);
}

export function selectHistory(state: RootState, id: string): History | undefined {
  return chatApi.endpoints.getHistory.select(id)(state).data;
}
