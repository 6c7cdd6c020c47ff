import { Refusal, type Message, type OutgoingMessage } from '@meanwhile/contract';
import { inBatches } from '../../db/batches';
import { perServer, type Context } from '../../server/context';
import { onMessagesSent, onOwnerTyping } from '../agents/replies/triggers';
import { appendMessages, type Submission } from './append';
import { requireMembership } from './conversations';

const batchSize = 200;

// Two lanes let PostgreSQL store one batch while this process handles the other.
const lanesOf = perServer((ctx) => {
  const storeBatch = (submissions: Submission[]): Promise<(Message | Refusal)[]> =>
    ctx.db.transaction(async (tx) => {
      const { outcomes, deliveries } = await appendMessages(ctx, tx, submissions);
      await onMessagesSent(ctx, tx, deliveries);
      return outcomes;
    });
  return [inBatches(batchSize, storeBatch), inBatches(batchSize, storeBatch)] as const;
});

export async function sendMessage(
  ctx: Context,
  senderId: string,
  outgoing: OutgoingMessage,
  socketId?: string,
): Promise<Message> {
  // A sender always takes the same lane, which keeps their messages in order.
  const lane = lanesOf(ctx)[senderId < '8' ? 0 : 1];
  // On Node 20, adding fields after a spread is slow.
  const outcome = await lane(Object.assign({}, outgoing, { senderId, byAgent: false, socketId }));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function showTyping(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { peerId, isBlocked } = await requireMembership(ctx.db, userId, conversationId);
  if (isBlocked) throw new Refusal('blocked');
  await onOwnerTyping(ctx, { ownerId: userId, threadId: conversationId });
  ctx.live.tell([peerId], 'typing', { conversationId, userId });
}
