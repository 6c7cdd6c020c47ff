import { sql, type Sql, type Transaction } from '../../db/database';
import { fromMessagesShownTo, isNews, lastSeqOf } from './fragments';

function unreadAfter(seq: Sql): Sql {
  return sql`(
    SELECT count(*) ${fromMessagesShownTo(sql`member.user_id`, sql`member.conversation_id`)}
    AND message.seq > ${seq} AND message.sender_id = member.peer_id AND ${isNews})`;
}

export function recountUnread(tx: Transaction, conversationId: string): Promise<void> {
  return tx.run(sql`
    UPDATE conversation_members member SET unread_count = ${unreadAfter(sql`member.read_seq`)}
    WHERE conversation_id = ${conversationId} AND unread_count > 0`);
}

/** Undefined if the mark was already there or further on. */
export function advanceReadMark(
  tx: Transaction,
  userId: string,
  conversationId: string,
  seq?: number,
): Promise<{ seq: number; unreadCount: number } | undefined> {
  return tx.first(sql`
    UPDATE conversation_members member
    SET read_seq = mark.seq, unread_count = ${unreadAfter(sql`mark.seq`)}
    FROM (SELECT least(${seq}::int, ${lastSeqOf(conversationId)}) AS seq) mark
    WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND read_seq < mark.seq
    RETURNING mark.seq, unread_count`);
}
