import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { onMessageDeleted, onMessageHidden } from '../agents/replies/triggers';
import { findMemberIds, lockConversations } from './conversationRepository';
import { findMessagePlace } from './messageRepository';
import { removeMessage } from './remove';
import { recountUnread } from './readMarkRepository';

/** Call it once the report is stored. To the reporter's phones and Digital Self, the message is deleted. */
export async function hideReportedMessage(
  ctx: Context,
  tx: Transaction,
  reporterId: string,
  messageId: string,
): Promise<void> {
  const message = await findMessagePlace(tx, messageId);
  if (!message) return;
  const { conversationId } = message;
  await Promise.all([lockConversations(tx, [conversationId]), recountUnread(tx, conversationId)]);
  await onMessageHidden(ctx, tx, conversationId, [reporterId]);
  tx.afterCommit(() =>
    ctx.live.tell([reporterId], 'message:deleted', { conversationId, messageId }),
  );
}

export async function removeReportedMessage(
  ctx: Context,
  tx: Transaction,
  messageId: string,
): Promise<void> {
  const message = await findMessagePlace(tx, messageId);
  if (!message) return;
  const { memberIds } = await findMemberIds(tx, message.conversationId);
  await removeMessage(ctx, tx, message, memberIds);
  await onMessageDeleted(ctx, tx, message, memberIds);
}
