import { Refusal } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { onMessageDeleted } from '../agents/replies/triggers';
import { deleteTranslations } from '../translation/service';
import { releaseUploads } from '../uploads/service';
import { lockConversations, requireMembership } from './conversations';
import { eraseMessage, findMessagePlace } from './messageRepository';

export function deleteMessage(ctx: Context, userId: string, messageId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const message = await findMessagePlace(tx, messageId);
    if (!message) throw new Refusal('not_found');
    const { conversationId } = message;
    const { peerId } = await requireMembership(tx, userId, conversationId);
    if (message.senderId !== userId) throw new Refusal('not_yours');

    const memberIds = [userId, peerId];
    await Promise.all([
      lockConversations(tx, [conversationId]),
      eraseMessage(tx, message),
      deleteTranslations(tx, messageId),
      releaseUploads(ctx, tx, messageId),
    ]);
    await onMessageDeleted(ctx, tx, conversationId, memberIds);
    tx.afterCommit(() =>
      ctx.live.tell(memberIds, 'message:deleted', { conversationId, messageId }),
    );
  });
}
