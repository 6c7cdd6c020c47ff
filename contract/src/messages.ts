import { z } from 'zod';
import { because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { person } from './people';
import { byId, pageOf, paging, type Routes } from './route';
import { threadState } from './threads';

export const message = z.object({
  id,
  clientId: id,
  conversationId: id,
  /** Counts from 1 within the conversation. */
  seq: z.int(),
  /** For what a Digital Self wrote, its owner. */
  senderId: id,
  byAgent: z.boolean(),
  kind: z.enum(['text']),
  body: z.string(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

export const messageBody = typedText(limits.messageLength, 'message_too_long').min(
  1,
  because('text_missing'),
);

export const outgoingMessage = z.object({
  clientId: id,
  conversationId: id,
  kind: z.literal('text'),
  body: messageBody,
});
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

/** A conversation as one of its members sees it. */
export const conversation = threadState.extend({
  id,
  kind: z.enum(['dm']),
  memberIds: z.array(id),
  peer: person,
  lastMessage: message.nullable(),
  lastMessageAt: instant.nullable(),
  unreadCount: z.int(),
  readSeq: z.int(),
  peerReadSeq: z.int(),
  blockedByYou: z.boolean(),
});
export type Conversation = z.infer<typeof conversation>;

const messagePage = pageOf(message).extend({
  /** With `after`: the messages deleted since that one was sent. */
  deletedIds: z.array(id),
});
export type MessagePage = z.infer<typeof messagePage>;

export const messageRoutes = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Your conversation with someone, made if there is none.',
    body: z.object({ userId: id }),
    answer: conversation,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations that have had a message, latest first. `q` filters by name or handle.',
    query: paging.extend({ q: typedText(limits.searchLength).default('') }),
    answer: pageOf(conversation),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation.',
    params: byId,
    answer: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary:
      'The newest page, or with `after` the page since that message. Each page is oldest first, and its cursor goes on in the same direction.',
    params: byId,
    query: paging.extend({ after: id.optional() }),
    answer: messagePage,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Deletes, for both people, what you or your Digital Self wrote.',
    params: byId,
  },
  countUnread: {
    method: 'GET',
    path: '/me/unread',
    summary: 'How many conversations have unread messages.',
    answer: z.object({ conversations: z.int() }),
  },
} as const satisfies Routes;
