import { sql, type Sql } from '../../db/database';

/** A `Message` from the row aliased `message`. */
export const messageJson = sql`json_build_object(
  'id', message.id, 'clientId', message.client_id, 'conversationId', message.conversation_id,
  'seq', message.seq, 'senderId', message.sender_id, 'byAgent', message.by_agent,
  'kind', message.kind, 'body', message.body, 'createdAt', iso(message.created_at))`;

/** `FROM` and `WHERE` for the undeleted messages of a conversation, aliased `message`. */
export function fromMessagesOf(conversationId: string | Sql): Sql {
  return sql`
    FROM messages message
    WHERE message.conversation_id = ${conversationId} AND message.deleted_at_seq IS NULL`;
}

export function lastSeqOf(conversationId: string | Sql): Sql {
  return sql`(SELECT last_seq FROM conversations WHERE id = ${conversationId})`;
}
