import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { deleteTranslations } from '../translation/service';
import { releaseUploads } from '../uploads/service';
import { lockConversations } from './conversationRepository';
import { eraseMessage, type MessagePlace } from './messageRepository';
import { recountUnread } from './readMarkRepository';

/** The one way out of a conversation. The caller has decided that the message may go. */
export async function removeMessage(
  ctx: Context,
  tx: Transaction,
  message: Pick<MessagePlace, 'id' | 'conversationId'>,
  memberIds: string[],
): Promise<void> {
  const { id: messageId, conversationId } = message;
  await Promise.all([
    lockConversations(tx, [conversationId]),
    eraseMessage(tx, message),
    recountUnread(tx, conversationId),
    deleteTranslations(tx, messageId),
    releaseUploads(ctx, tx, messageId),
  ]);
  tx.afterCommit(() => ctx.live.tell(memberIds, 'message:deleted', { conversationId, messageId }));
}
