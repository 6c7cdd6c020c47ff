import { setTimeout as pause } from 'node:timers/promises';
import {
  Refusal,
  timings,
  type Message,
  type RefusalCode,
  type Silence,
} from '@meanwhile/contract';
import type { Context } from '../../../server/context';
import { lockConversations } from '../../messages/conversations';
import { findMessage } from '../../messages/messageRepository';
import { presentMessage } from '../../messages/present';
import { endWaits } from '../replies/endWaits';
import { lockAgents } from '../replies/locks';
import { isLeftToOwner } from './endings';
import { findOutcome, isWaitFor, isWaiting } from './repository';
import { withdrawQuestion } from './withdrawal';

const lookEveryMs = 100;

const refusalFor: Partial<Record<Silence, RefusalCode>> = {
  paused: 'agent_paused',
  switched_off: 'agent_paused',
  suspended: 'agent_paused',
  blocked: 'blocked',
  account_closed: 'not_found',
  withdrawn: 'not_found',
  hourly_limit: 'rate_limited',
};

function giveUp(ctx: Context, ownerId: string, question: Message): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await Promise.all([
      lockConversations(tx, [question.conversationId]),
      lockAgents(tx, [ownerId], 'act'),
    ]);
    await endWaits(ctx, tx, 'hub_chat', isWaitFor(question), { silence: 'model_unavailable' });
  });
}

/**
 * The reply to a question, or null if it is the owner's to answer. Refuses only after the refund.
 * Any server may be the one that writes it, so this watches the database.
 */
export async function awaitReply(
  ctx: Context,
  ownerId: string,
  question: Message,
): Promise<Message | null> {
  const patience = AbortSignal.timeout(timings.agentAnswerMs);
  while (await isWaiting(ctx.db, question)) {
    if (patience.aborted || ctx.stopping.aborted) await giveUp(ctx, ownerId, question);
    else await pause(lookEveryMs);
  }

  const { silence, replyId } = (await findOutcome(ctx.db, question.id)) ?? {};
  if (silence && !isLeftToOwner(silence)) {
    await withdrawQuestion(ctx, question.id);
    throw new Refusal(refusalFor[silence] ?? 'model_unavailable');
  }
  const reply = replyId && (await findMessage(ctx.db, replyId));
  return reply ? presentMessage(ctx, reply) : null;
}
