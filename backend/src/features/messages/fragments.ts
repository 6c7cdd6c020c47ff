import { empty, sql, type Sql } from '../../db/database';
import { walking } from '../../db/walking';
import { hasReported } from '../moderation/fragments';

/** A `StoredMessage` from the row aliased `message`. */
export const messageJson = sql`json_build_object(
  'id', message.id, 'clientId', message.client_id, 'conversationId', message.conversation_id,
  'seq', message.seq, 'senderId', message.sender_id, 'byAgent', message.by_agent,
  'kind', message.kind, 'body', message.body, 'media', message.media, 'waveform', message.waveform,
  'lat', message.lat, 'lng', message.lng, 'lang', message.lang, 'call', message.call,
  'gift', message.gift, 'createdAt', iso(message.created_at))`;

/** What the row aliased `message` says: its text, its caption, or what was heard in it. */
export const messageWords = sql`coalesce(message.transcript, message.body)`;

/** Whether the file in the row aliased `message` was read for a Digital Self. */
export const hasDocument = sql`EXISTS (SELECT FROM message_documents WHERE message_id = message.id)`;

/** Whether someone sent the row aliased `message`. Nobody sends the line that a call or a gift leaves. */
export const isSent = sql`message.kind NOT IN ('call', 'gift')`;

/** `FROM` and `WHERE` for the undeleted messages of a conversation, aliased `message`. */
export function fromMessagesOf(conversationId: string | Sql): Sql {
  return sql`
    FROM messages message
    WHERE message.conversation_id = ${conversationId} AND message.deleted_at_seq IS NULL`;
}

function isShownTo(member: string | Sql): Sql {
  return sql`NOT ${hasReported(member, sql`message.id`)}`;
}

/** The same, without those that this member has reported. */
export function fromMessagesShownTo(member: string | Sql, conversationId: string | Sql): Sql {
  return sql`${fromMessagesOf(conversationId)} AND ${isShownTo(member)}`;
}

/** The same in order, for a read that stops after the first few. */
export function fromMessagesInOrder(
  member: string,
  conversationId: string | Sql,
  order: Sql,
  andInRange = empty,
): Sql {
  const all = walking(
    sql`SELECT * ${fromMessagesOf(conversationId)} ${andInRange} ORDER BY seq ${order}`,
  );
  return sql`FROM ${all} message WHERE ${isShownTo(member)} ORDER BY seq ${order}`;
}

export function lastSeqOf(conversationId: string | Sql): Sql {
  return sql`(SELECT last_seq FROM conversations WHERE id = ${conversationId})`;
}

/** The contract's `isNews`, for a row of `messages`. */
export const isNews = sql`(call IS NULL OR call ->> 'state' = 'missed')`;
