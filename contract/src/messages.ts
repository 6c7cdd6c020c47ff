import { z } from 'zod';
import { giftType } from './gifts';
import { because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { person } from './people';
import { byId, pageOf, paging, type Routes } from './route';
import { threadState } from './threads';
import { media } from './uploads';

export const messageKind = z.enum([
  'text',
  'image',
  'video',
  'voice',
  'file',
  'location',
  'call',
  'gift',
]);
export type MessageKind = z.infer<typeof messageKind>;

/** How loud a voice note is along its length. */
const waveform = z
  .array(z.number().min(0).max(100).overwrite(Math.round))
  .max(limits.waveformLevels);

const callLine = z.object({
  mode: z.enum(['voice', 'video']),
  state: z.enum(['ended', 'missed', 'declined']),
  durationSec: z.number(),
});

export const message = z.object({
  id,
  clientId: id,
  conversationId: id,
  /** Counts from 1 within the conversation. */
  seq: z.int(),
  /** For what a Digital Self wrote, its owner. */
  senderId: id,
  byAgent: z.boolean(),
  kind: messageKind,
  /** The text, or the caption of a photo, video or file. */
  body: z.string(),
  mediaUrl: z.string().nullable(),
  media: media.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The language of the account that typed `body`. Only a hint: people write in others too. */
  lang: z.string().nullable(),
  waveform: waveform.nullable(),
  /** Only the server writes these, with the caller as the sender. */
  call: callLine.nullable(),
  /** Nor can a phone write these: a gift to a Digital Self leaves one in the sender's Agent Chat. */
  gift: giftType.nullable(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

/** Only news counts as unread, and a call that someone answered or declined is none to them. */
export function isNews({ call }: Message): boolean {
  return !call || call.state === 'missed';
}

export const messageBody = typedText(limits.messageLength, 'message_too_long').min(
  1,
  because('text_missing'),
);

const addressed = z.object({ clientId: id, conversationId: id });

function degrees(most: number): z.ZodNumber {
  return z.number(because('location_invalid')).min(-most).max(most);
}

export const outgoingMessage = z.discriminatedUnion('kind', [
  addressed.extend({ kind: z.literal('text'), body: messageBody }),
  addressed.extend({
    kind: z.enum(['image', 'video', 'file']),
    uploadId: id,
    body: typedText(limits.messageLength, 'message_too_long').optional(),
  }),
  addressed.extend({ kind: z.literal('voice'), uploadId: id, waveform: waveform.optional() }),
  addressed.extend({ kind: z.literal('location'), lat: degrees(90), lng: degrees(180) }),
]);
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

/** A conversation as one of its members sees it. */
export const conversation = threadState.extend({
  id,
  kind: z.enum(['dm', 'agent']),
  /** In an Agent Chat, the Digital Self that the visitor talks to. It is yours or the peer's. */
  agentId: id.nullable(),
  agentName: z.string().nullable(),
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

const translation = z.object({ text: z.string(), language: z.string() });
export type Translation = z.infer<typeof translation>;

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
  translateMessage: {
    method: 'POST',
    path: '/messages/:id/translate',
    summary: 'A message’s text in your language. The original stays as it is.',
    params: byId,
    answer: translation,
  },
  transcribe: {
    method: 'POST',
    path: '/speech',
    summary: 'The words in a recording that you uploaded. Empty if there are none.',
    body: z.object({ uploadId: id }),
    answer: z.object({ text: z.string() }),
  },
  countUnread: {
    method: 'GET',
    path: '/me/unread',
    summary: 'How many conversations have unread messages. Counting stops at 100.',
    answer: z.object({ conversations: z.int() }),
  },
} as const satisfies Routes;
