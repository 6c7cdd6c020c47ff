import type { OutgoingMessage } from '@meanwhile/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../../api/failure';
import type { LocalFile, PickedMedia } from '../../../device/files';

/** A message as the person wrote it, before any file of its own is uploaded. */
export interface Written extends Pick<OutgoingMessage, 'clientId' | 'conversationId' | 'kind'> {
  body: string;
  waveform?: number[];
  lat?: number;
  lng?: number;
}

export interface Unsent {
  message: Written;
  writtenAt: string;
  file?: Omit<PickedMedia, 'kind'>;
  poster?: LocalFile;
  /** `file` and `poster` are copies that outlast the app's closing. */
  isKept?: boolean;
  uploadId?: string;
  /**
   * Set in a visitor's Agent Chat, with the price that they saw. There the agent's id stands for the
   * `conversationId`, since the first question comes before any conversation.
   */
  question?: { agentId: string; price: number };
  /** Why it was not sent. The message then waits to be retried or deleted. */
  refusal?: Failure;
}

type About<Payload> = PayloadAction<Payload & { clientId: string }>;

const find = (queue: Unsent[], clientId: string): Unsent | undefined =>
  queue.find(({ message }) => message.clientId === clientId);

/** Messages that the server has not confirmed, in the order written. */
export const outbox = createSlice({
  name: 'outbox',
  initialState: { queue: [] as Unsent[] },
  reducers: {
    queued({ queue }, { payload }: PayloadAction<Unsent>) {
      queue.push(payload);
    },
    amended({ queue }, { payload: { clientId, ...changes } }: About<Partial<Unsent>>) {
      Object.assign(find(queue, clientId) ?? {}, changes);
    },
    refused({ queue }, { payload: { clientId, refusal } }: About<{ refusal: Failure }>) {
      // By the time of a retry, the server may have swept the upload away.
      Object.assign(find(queue, clientId) ?? {}, { refusal, uploadId: undefined });
    },
    retried({ queue }, { payload: clientId }: PayloadAction<string>) {
      delete find(queue, clientId)?.refusal;
    },
    removed({ queue }, { payload: clientId }: PayloadAction<string>) {
      const index = queue.findIndex(({ message }) => message.clientId === clientId);
      if (index >= 0) queue.splice(index, 1);
    },
  },
  selectors: {
    all: ({ queue }) => queue,
    one: ({ queue }, clientId: string) => find(queue, clientId),
    in: ({ queue }, conversationId: string) =>
      queue.filter(({ message }) => message.conversationId === conversationId),
    nextIn: ({ queue }, conversationId: string) =>
      queue.find(({ message, refusal }) => message.conversationId === conversationId && !refusal),
  },
});
