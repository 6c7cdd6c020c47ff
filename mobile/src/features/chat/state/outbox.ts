import type { OutgoingMessage } from '@meanwhile/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../../api/failure';

export interface Unsent {
  message: OutgoingMessage;
  writtenAt: string;
  /** Why the server said no. The message then waits to be retried or deleted. */
  refusal?: Failure;
}

/** Messages that the server has not confirmed, in the order written. */
export const outbox = createSlice({
  name: 'outbox',
  initialState: { queue: [] as Unsent[] },
  reducers: {
    queued(state, { payload }: PayloadAction<Unsent>) {
      state.queue.push(payload);
    },
    refused(state, { payload }: PayloadAction<{ clientId: string; refusal: Failure }>) {
      const unsent = state.queue.find(({ message }) => message.clientId === payload.clientId);
      if (unsent) unsent.refusal = payload.refusal;
    },
    retried(state, { payload: clientId }: PayloadAction<string>) {
      delete state.queue.find(({ message }) => message.clientId === clientId)?.refusal;
    },
    removed(state, { payload: clientId }: PayloadAction<string>) {
      const index = state.queue.findIndex(({ message }) => message.clientId === clientId);
      if (index >= 0) state.queue.splice(index, 1);
    },
  },
  selectors: {
    in: ({ queue }, conversationId: string) =>
      queue.filter(({ message }) => message.conversationId === conversationId),
    next: ({ queue }) => queue.find(({ refusal }) => !refusal),
  },
});
