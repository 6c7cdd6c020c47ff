import { z } from 'zod';
import { source } from './activity';
import { audience, because, typedText } from './inputs';
import { limits } from './limits';
import type { Routes } from './route';

const rehearsalTurn = z.object({
  author: z.enum(['person', 'agent']),
  text: typedText(limits.messageLength, 'message_too_long').min(1, because('text_missing')),
});
export type RehearsalTurn = z.infer<typeof rehearsalTurn>;

const rehearsal = z.object({
  /** Whom the owner plays: a stranger, a follower or a close friend. */
  as: audience,
  /** Oldest first, ending with what is to be answered. */
  turns: z
    .array(rehearsalTurn)
    .refine((turns) => turns.at(-1)?.author === 'person', because('text_missing')),
});
export type Rehearsal = z.infer<typeof rehearsal>;

const rehearsalReply = z.object({
  /** Null if it would leave the message unanswered. */
  reply: z.string().nullable(),
  sources: z.array(source),
  needsYou: z.boolean(),
  /** It gave crisis resources, which no note can change. */
  isReferral: z.boolean(),
});
export type RehearsalReply = z.infer<typeof rehearsalReply>;

export const rehearsalRoutes = {
  rehearse: {
    method: 'POST',
    path: '/me/agent/rehearsal',
    summary: 'What your Digital Self would answer. Nothing is stored or sent.',
    body: rehearsal,
    answer: rehearsalReply,
  },
} as const satisfies Routes;
