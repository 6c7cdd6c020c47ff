import { timings } from '@meanwhile/contract';
import { shifted } from '../../../adapters/clock';
import { sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import type { Delivery } from '../../messages/append';
import { endWaits } from './endWaits';
import { lockAgents } from './locks';
import { clearNeedsYou } from './needsYou';
import { announceThreads, selectThreads, type Thread } from './threadState';
import {
  fromUnansweredMessages,
  insertWaits,
  markOwnerTyping,
  type NewWait,
} from './waitRepository';

/** In each conversation, the first of the messages that no later one in the batch has answered. */
function firstUnanswered(deliveries: Delivery[]): NewWait[] {
  const waits = new Map<string, NewWait>();
  for (const { message, recipientId } of deliveries) {
    if (waits.get(message.conversationId)?.personId === message.senderId) continue;
    waits.set(message.conversationId, {
      ownerId: recipientId,
      threadId: message.conversationId,
      personId: message.senderId,
      sourceId: message.id,
      firstSeq: message.seq,
    });
  }
  return [...waits.values()];
}

/**
 * A person's message stands their own agent down and starts the other side's wait.
 * What an agent writes never comes this way, so two agents cannot talk to each other.
 */
export async function onMessagesSent(
  ctx: Context,
  tx: Transaction,
  deliveries: Delivery[],
): Promise<void> {
  const memberIds = deliveries.flatMap(({ message, recipientId }) => [
    message.senderId,
    recipientId,
  ]);
  const answered = selectThreads(
    deliveries.map(({ message }) => ({
      ownerId: message.senderId,
      threadId: message.conversationId,
    })),
  );
  const dueAt = shifted(ctx.clock.now(), timings.replyWaitMs);

  // Old waits end first: a message that follows the owner's in the same batch needs a new one.
  const [, , started] = await Promise.all([
    lockAgents(tx, memberIds, 'act'),
    endWaits(ctx, tx, sql`(wait.owner_id, wait.thread_id) IN (${answered})`, {
      silence: 'owner_answered',
    }),
    insertWaits(tx, firstUnanswered(deliveries), dueAt),
    clearNeedsYou(ctx, tx, answered),
  ]);
  await announceThreads(ctx, tx, started);
}

export function onOwnerTyping(ctx: Context, thread: Thread): Promise<void> {
  return markOwnerTyping(ctx.db, thread, shifted(ctx.clock.now(), timings.typingLastsMs));
}

export async function onMessageDeleted(
  ctx: Context,
  tx: Transaction,
  threadId: string,
  memberIds: string[],
): Promise<void> {
  const nothingLeftToAnswer = sql`
    wait.owner_id = ANY (${memberIds}) AND wait.thread_id = ${threadId}
    AND NOT EXISTS (SELECT ${fromUnansweredMessages})`;
  await lockAgents(tx, memberIds, 'act');
  await endWaits(ctx, tx, nothingLeftToAnswer, { silence: 'withdrawn' });
  // Either member's Activity may have been showing the deleted words.
  tx.afterCommit(() => ctx.live.tell(memberIds, 'activity:changed', {}));
}
