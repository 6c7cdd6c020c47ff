import { z } from 'zod';
import { id, instant } from './inputs';
import { knowledgeItem } from './knowledge';
import { person } from './people';
import { byId, pageOf, paging, type Routes } from './route';

/** Why a wait ended without a reply. */
export const silence = z.enum([
  'owner_answered',
  'paused',
  'switched_off',
  'taken_over',
  'blocked',
  'not_in_audience',
  'suspended',
  'account_closed',
  'withdrawn',
  'nothing_to_add',
  'hourly_limit',
  'kept_changing',
  'model_unavailable',
]);
export type Silence = z.infer<typeof silence>;

export const source = knowledgeItem.pick({ id: true, kind: true, title: true });
export type Source = z.infer<typeof source>;

/** What set the Digital Self off. */
export const trigger = z.enum(['dm', 'comment', 'profile_visit', 'hub_chat']);
export type Trigger = z.infer<typeof trigger>;

export const agentAction = z.object({
  id,
  agentId: id,
  trigger,
  /** The conversation, the top-level comment, or the greeting itself. */
  threadId: id,
  /** The post that a comment is under. */
  postId: id.nullable(),
  /** The first message or comment that it answered, or would have. */
  sourceId: id,
  outputMessageId: id.nullable(),
  /** Null for a visitor: looking at a profile stays private. */
  person: person.nullable(),
  /** What the person wrote or was heard to say, a line for each message that is not deleted. */
  question: z.string(),
  /** The kinds of thing that they sent besides text. A plain `voice` is a note that was not heard. */
  attachments: z.array(z.enum(['image', 'video', 'file', 'location', 'voice', 'heard_voice'])),
  /** Null for a silence, and once the reply is deleted. */
  reply: z.string().nullable(),
  silence: silence.nullable(),
  sources: z.array(source),
  /** True until the owner writes in the thread or dismisses it. */
  needsYou: z.boolean(),
  takenOver: z.boolean(),
  /** Whether a note taught from this entry still exists. */
  isTaught: z.boolean(),
  createdAt: instant,
});
export type AgentAction = z.infer<typeof agentAction>;

const awaySummary = z.object({
  /** Replies since the owner last looked. Greetings are not counted. */
  answered: z.int(),
  repliesToday: z.int(),
  threadsNeedingYou: z.int(),
  /** The latest open entry of each such thread, newest first, up to a page of them. */
  needsYou: z.array(agentAction),
});
export type AwaySummary = z.infer<typeof awaySummary>;

export const activityRoutes = {
  listActivity: {
    method: 'GET',
    path: '/me/agent/activity',
    summary: 'All that your Digital Self did or left undone, newest first.',
    query: paging,
    answer: pageOf(agentAction),
  },
  dismissNeedsYou: {
    method: 'DELETE',
    path: '/me/agent/activity/:id/needs-you',
    summary: 'Clears Needs you on this entry’s thread without writing there.',
    params: byId,
  },
  getAwaySummary: {
    method: 'GET',
    path: '/me/agent/summary',
    summary: 'While you were away.',
    answer: awaySummary,
  },
  markSummarySeen: {
    method: 'POST',
    path: '/me/agent/summary/seen',
    summary: 'Starts the count of replies afresh.',
  },
} as const satisfies Routes;
