import type { Conversation } from '@meanwhile/contract';
import { createAction, isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from '../../../app/storeTypes';
import { chatApi, selectConversation, selectHistory } from './chatApi';
import { mergeHistory, type History } from './history';

const { endpoints, util } = chatApi;
const reads = [endpoints.getConversation, endpoints.listConversationIds, endpoints.getHistory];

/** Something that the server has confirmed in answer to a request from this phone. */
export const conversationChanged = createAction<Partial<Conversation> & { id: string }>(
  'chat/conversationChanged',
);

export function changeConversation(
  id: string,
  change: (held: Conversation) => Conversation,
): AppThunk {
  return (dispatch, getState) => {
    const held = selectConversation(getState(), id);
    if (held) dispatch(util.updateQueryData('getConversation', id, () => change(held)));
  };
}

export function addToHistory(id: string, news: Partial<History>): AppThunk {
  return (dispatch, getState) => {
    const held = selectHistory(getState(), id);
    if (held) dispatch(util.updateQueryData('getHistory', id, () => mergeHistory(held, news)));
  };
}

export function addToList(id: string): AppThunk {
  return (dispatch) => {
    dispatch(
      util.updateQueryData('listConversationIds', '', ({ pages }) => {
        if (!pages[0]?.items.includes(id)) pages[0]?.items.unshift(id);
      }),
    );
  };
}

/** Waits out a fetch that is under way, since its answer may be older than the reason to ask. */
export function refetch(
  name: 'getConversation' | 'getHistory',
  id: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(util.getRunningQueryThunk(name, id));
    const fetchAgain: AppThunk<unknown> = endpoints[name].initiate(id, {
      subscribe: false,
      forceRefetch: true,
    });
    await dispatch(fetchAgain);
  };
}

const isAnswer = isAnyOf(
  util.upsertQueryEntries.match,
  ...reads.flatMap((read) => [read.matchFulfilled, read.matchRejected]),
);

function isReading(state: RootState): boolean {
  return Object.values(state.api.queries).some(
    (query) => query?.status === 'pending' && reads.some(({ name }) => name === query.endpointName),
  );
}

/**
 * An answer that is on its way may predate an event, and would undo it. So the event's patches are
 * applied at once, and again after each such answer. They must be safe to repeat.
 */
export async function patchCache(
  { dispatch, getState, take }: ListenerEffectAPI<RootState, AppDispatch>,
  ...patches: AppThunk[]
): Promise<void> {
  const apply = (): void => patches.forEach((patch) => dispatch(patch));
  apply();
  while (isReading(getState())) {
    await take(isAnswer);
    apply();
  }
}
