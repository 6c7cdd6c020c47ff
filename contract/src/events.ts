import { z } from 'zod';
import type { Agent } from './agents';
import { callEvents, type CallServerEvents } from './calls';
import type { Gift } from './gifts';
import { id } from './inputs';
import { message, outgoingMessage, type Message } from './messages';
import type { RefusalBody } from './refusals';
import type { ThreadState } from './threads';

export interface ClientEvent {
  summary: string;
  payload: z.ZodType;
  answer: z.ZodType;
}

const nothing = z.object({});

/** What a phone emits. Each is acknowledged, if it asks, with its answer or with `{error}`. */
export const clientEvents = {
  'message:send': {
    summary:
      'Sends a message. Repeating a `clientId` answers with the message stored the first time.',
    payload: outgoingMessage,
    answer: z.object({ message }),
  },
  'message:read': {
    summary: 'Marks a conversation as read, up to `seq` or else to its end.',
    payload: z.object({ conversationId: id, seq: z.int32().min(0).optional() }),
    answer: nothing,
  },
  typing: {
    summary: 'Says that you are typing. Repeat it every three seconds.',
    payload: z.object({ conversationId: id }),
    answer: nothing,
  },
  ...callEvents,
} as const satisfies Record<string, ClientEvent>;

export type ClientEventName = keyof typeof clientEvents;
export type EventInput<Name extends ClientEventName> = z.input<
  (typeof clientEvents)[Name]['payload']
>;
export type EventPayload<Name extends ClientEventName> = z.output<
  (typeof clientEvents)[Name]['payload']
>;
export type EventAnswer<Name extends ClientEventName> = z.output<
  (typeof clientEvents)[Name]['answer']
>;
export type Acknowledgement<Name extends ClientEventName> =
  EventAnswer<Name> | { error: RefusalBody };

/** What the server emits, always after the change is committed. */
export interface ServerEvents extends CallServerEvents {
  /** On connecting, so that countdowns are right on a phone whose clock is not. */
  clock: { now: string };
  /** Some may have been lost between servers. The phone catches up as it does on connecting. */
  'events:missed': Record<string, never>;
  /** To both members, except the socket that sent it, which has the acknowledgement. */
  'message:new': Message;
  'message:deleted': { conversationId: string; messageId: string };
  /** To both members. `unreadCount` is the reader's. */
  'message:read': { conversationId: string; userId: string; seq: number; unreadCount: number };
  typing: { conversationId: string; userId: string };
  /** To the owner only, like the next two. */
  'thread:changed': ThreadState & { threadId: string };
  'agent:changed': Agent;
  'activity:changed': Record<string, never>;
  /** They and all their posts are out of your sight, for a reason that is not given. */
  'person:gone': { userId: string };
  /** One arrived, was read or was withdrawn. */
  'notifications:changed': Record<string, never>;
  /** To the owner of what it was sent to. */
  'gift:received': Gift;
  /** A balance, a transaction or a payout of yours changed. */
  'wallet:changed': Record<string, never>;
  /** The last that a banned person's sockets hear before they are closed. */
  'account:banned': { reason: string };
}

export type ServerEventName = keyof ServerEvents;
