import { timings, type Trigger } from '@meanwhile/contract';
import { shifted } from '../../../adapters/clock';
import { sql, type Sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import type { Delivery } from '../../messages/append';
import type { MessagePlace } from '../../messages/messageRepository';
import { refundReply } from '../chats/endings';
import { fromUnanswered } from '../venues';
import { endWaits } from './endWaits';
import { lockAgents } from './locks';
import { clearNeedsYou } from './needsYou';
import { announceThreads, selectThreads, type Thread } from './threadState';
import { insertWaits, markOwnerTyping, type NewWait } from './waitRepository';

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
 * What a person writes stands their own agent down in those threads, and starts the other side's wait.
 * What an agent writes never comes this way, so two agents cannot talk to each other.
 */
export async function onPeopleWrote(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  ownThreads: Thread[],
  waits: NewWait[],
): Promise<void> {
  const ownerIds = [...ownThreads, ...waits].map(({ ownerId }) => ownerId);
  const answered = selectThreads(ownThreads);
  const now = ctx.clock.now();
  const dueAt = shifted(now, timings.replyWaitMs);

  // Old waits end first: a message that follows the owner's in the same batch needs a new one.
  await Promise.all([
    lockAgents(tx, ownerIds, 'act'),
    endWaits(ctx, tx, trigger, sql`(wait.owner_id, wait.thread_id) IN (${answered})`, {
      silence: 'owner_answered',
    }),
    insertWaits(tx, trigger, waits, now, dueAt).then((started) =>
      announceThreads(ctx, tx, started),
    ),
    clearNeedsYou(ctx, tx, answered),
  ]);
}

/** Of these owners' waits that match `which`, ends those with nothing left to answer. */
export async function onWordsDeleted(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  ownerIds: string[],
  which: Sql,
): Promise<void> {
  const nothingLeftToAnswer = sql`
    wait.owner_id = ANY (${ownerIds}) AND ${which} AND NOT EXISTS (SELECT ${fromUnanswered(trigger)})`;
  await lockAgents(tx, ownerIds, 'act');
  await endWaits(ctx, tx, trigger, nothingLeftToAnswer, { silence: 'withdrawn' });
  // Activity may have been showing the deleted words.
  tx.afterCommit(() => ctx.live.tell(ownerIds, 'activity:changed', {}));
}

function sendersThread({ message }: Delivery): Thread {
  return { ownerId: message.senderId, threadId: message.conversationId };
}

/** Conversations are kept whole, since one message may end the wait that the next would have joined. */
function bearingOnWaits(deliveries: Delivery[]): Delivery[] {
  const changing = deliveries.filter(({ onlyJoinsWait }) => !onlyJoinsWait);
  const conversationIds = new Set(changing.map(({ message }) => message.conversationId));
  return deliveries.filter(({ message }) => conversationIds.has(message.conversationId));
}

/** In an Agent Chat only a question that came with its fee starts a wait, so none starts here. */
export async function onMessagesSent(
  ctx: Context,
  tx: Transaction,
  deliveries: Delivery[],
): Promise<void> {
  const bearing = bearingOnWaits(deliveries);
  if (bearing.length === 0) return;
  const direct = bearing.filter(({ isAgentChat }) => !isAgentChat);
  const inAgentChats = bearing.filter(({ isAgentChat }) => isAgentChat);
  await onPeopleWrote(ctx, tx, 'dm', direct.map(sendersThread), firstUnanswered(direct));
  if (inAgentChats.length === 0) return;
  await onPeopleWrote(ctx, tx, 'hub_chat', inAgentChats.map(sendersThread), []);
}

export function onOwnerTyping(ctx: Context, thread: Thread): Promise<void> {
  return markOwnerTyping(ctx.db, thread, shifted(ctx.clock.now(), timings.typingLastsMs));
}

/** For a message that these members no longer see. */
export async function onMessageHidden(
  ctx: Context,
  tx: Transaction,
  conversationId: string,
  memberIds: string[],
): Promise<void> {
  for (const trigger of ['dm', 'hub_chat'] as const) {
    await onWordsDeleted(ctx, tx, trigger, memberIds, sql`wait.thread_id = ${conversationId}`);
  }
}

export async function onMessageDeleted(
  ctx: Context,
  tx: Transaction,
  { id, conversationId }: MessagePlace,
  memberIds: string[],
): Promise<void> {
  await onMessageHidden(ctx, tx, conversationId, memberIds);
  await refundReply(ctx, tx, id);
}
