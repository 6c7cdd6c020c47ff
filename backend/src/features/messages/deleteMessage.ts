import { Refusal } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { onMessageDeleted } from '../agents/replies/triggers';
import { requireMembership } from './conversations';
import { findMessagePlace } from './messageRepository';
import { removeMessage } from './remove';

export function deleteMessage(ctx: Context, userId: string, messageId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const message = await findMessagePlace(tx, messageId);
    if (!message) throw new Refusal('not_found');
    const { conversationId } = message;
    const { peerId } = await requireMembership(tx, userId, conversationId);
    if (message.senderId !== userId) throw new Refusal('not_yours');

    const memberIds = [userId, peerId];
    await removeMessage(ctx, tx, message, memberIds);
    await onMessageDeleted(ctx, tx, message, memberIds);
  });
}
