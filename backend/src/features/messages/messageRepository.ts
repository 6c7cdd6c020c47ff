import { limits, type Message } from '@meanwhile/contract';
import { empty, sql, type Queries, type Transaction } from '../../db/database';
import { isTakenOver, onlyJoinsWait } from '../agents/replies/threadState';
import { reportedIn } from '../moderation/fragments';
import { eitherBlocks } from '../people/fragments';
import { fromMessagesInOrder, isNews, lastSeqOf, messageJson } from './fragments';
import type { StoredMessage } from './present';

export type NewMessage = Pick<
  Message,
  'clientId' | 'conversationId' | 'senderId' | 'byAgent' | 'kind'
> &
  Partial<Pick<Message, 'body' | 'waveform' | 'lat' | 'lng' | 'call' | 'gift'>>;

interface Admission {
  /** Null if the sender is no member, or the other person is gone. */
  recipientId: string | null;
  isBlocked: boolean;
  isAgentChat: boolean;
  /** The sender is the visitor in an Agent Chat that its owner has not taken over. */
  reachesAgent: boolean;
  onlyJoinsWait: boolean;
  /** What was stored the first time that this client id was sent. */
  earlier: StoredMessage | null;
  /** The language of the sender's account. */
  lang: string;
}

export function findAdmissions(tx: Transaction, messages: NewMessage[]): Promise<Admission[]> {
  return tx.rows(sql`
    SELECT peer.id AS recipient_id, ${eitherBlocks(sql`sent.sender_id`, sql`peer.id`)} AS is_blocked,
      (SELECT ${messageJson} FROM messages message
        WHERE client_id = sent.client_id AND sender_id = sent.sender_id) AS earlier,
      chat.id IS NOT NULL AS is_agent_chat,
      (chat.owner_id = peer.id AND NOT ${isTakenOver(sql`peer.id`, sql`chat.id`)}) IS TRUE AS reaches_agent,
      ${onlyJoinsWait(sql`sent.sender_id`, sql`peer.id`, sql`sent.conversation_id`)} AS only_joins_wait,
      (SELECT language FROM users WHERE id = sent.sender_id) AS lang
    FROM unnest(
      ${messages.map((message) => message.conversationId)}::uuid[],
      ${messages.map((message) => message.senderId)}::uuid[],
      ${messages.map((message) => message.clientId)}::uuid[]
    ) WITH ORDINALITY AS sent (conversation_id, sender_id, client_id, place)
    LEFT JOIN LATERAL (
      SELECT id FROM users WHERE status = 'active' AND id = (
        SELECT peer_id FROM conversation_members
        WHERE conversation_id = sent.conversation_id AND user_id = sent.sender_id)
      LIMIT 1
    ) peer ON true
    LEFT JOIN LATERAL (
      SELECT id, member_ids[1] AS owner_id FROM conversations
      WHERE id = sent.conversation_id AND agent_id IS NOT NULL LIMIT 1
    ) chat ON true
    ORDER BY sent.place`);
}

/** Stores numbered messages, and brings their conversations and unread counts up to date. */
export function insertMessages(tx: Transaction, messages: StoredMessage[]): void {
  const conversationIds = sql`ARRAY(SELECT conversation_id FROM latest)`;
  tx.enqueue(sql`
    WITH stored AS (
      INSERT INTO messages (id, client_id, conversation_id, seq, sender_id, by_agent, kind, body,
        media, waveform, lat, lng, lang, call, gift, created_at)
      SELECT * FROM json_to_recordset(${JSON.stringify(messages)}) AS sent (
        id uuid, "clientId" uuid, "conversationId" uuid, seq int, "senderId" uuid,
        "byAgent" boolean, kind text, body text, media jsonb, waveform smallint[],
        lat float8, lng float8, lang text, call jsonb, gift jsonb, "createdAt" timestamptz)
      RETURNING conversation_id, seq, sender_id, call, created_at
    ), latest AS (
      SELECT conversation_id, max(seq) AS seq, max(created_at) AS at,
        array_agg(sender_id) FILTER (WHERE ${isNews}) AS senders
      FROM stored GROUP BY conversation_id
    ), numbered AS (
      UPDATE conversations SET last_seq = latest.seq
      FROM latest WHERE id = latest.conversation_id AND id = ANY (${conversationIds})
    )
    UPDATE conversation_members member
    SET last_message_at = latest.at,
      unread_count = unread_count
        + coalesce(cardinality(array_positions(latest.senders, member.peer_id)), 0)
    FROM latest
    WHERE member.conversation_id = latest.conversation_id
      AND member.conversation_id = ANY (${conversationIds})`);
}

type Direction = 'older' | 'newer';

/** Nearest to `seq` first. */
export async function findMessages(
  db: Queries,
  userId: string,
  conversationId: string,
  direction: Direction,
  seq?: number,
): Promise<StoredMessage[]> {
  const [beyond, order] = direction === 'older' ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  const inRange = seq === undefined ? empty : sql`AND seq ${beyond} ${seq}`;
  const rows = await db.rows<{ message: StoredMessage }>(sql`
    SELECT ${messageJson} AS message ${fromMessagesInOrder(userId, conversationId, order, inRange)}
    LIMIT ${limits.messagePageSize + 1}`);
  return rows.map((row) => row.message);
}

export type MessagePlace = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'seq'>;

/** Finds a deleted message too. */
export function findMessagePlace(db: Queries, id: string): Promise<MessagePlace | undefined> {
  return db.first(sql`SELECT id, conversation_id, sender_id, seq FROM messages WHERE id = ${id}`);
}

export async function findMessage(db: Queries, id: string): Promise<StoredMessage | undefined> {
  const row = await db.first<{ message: StoredMessage }>(sql`
    SELECT ${messageJson} AS message FROM messages message WHERE id = ${id} AND deleted_at_seq IS NULL`);
  return row?.message;
}

export function findSentBefore(
  db: Queries,
  { senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>,
): Promise<{ message: StoredMessage; agentId: string | null } | undefined> {
  return db.first(sql`
    SELECT ${messageJson} AS message, (SELECT agent_id FROM conversations WHERE id = conversation_id)
    FROM messages message WHERE client_id = ${clientId} AND sender_id = ${senderId}`);
}

/** Lets the sender use the message's `clientId` again. */
export function releaseClientId(tx: Transaction, id: string): Promise<void> {
  return tx.run(sql`UPDATE messages SET client_id = gen_random_uuid() WHERE id = ${id}`);
}

/** With all that this member has reported there, which another of their phones may still show. */
export async function findDeletedSince(
  db: Queries,
  userId: string,
  { conversationId, seq }: MessagePlace,
): Promise<string[]> {
  const rows = await db.rows<{ id: string }>(sql`
    SELECT id FROM messages
    WHERE conversation_id = ${conversationId} AND deleted_at_seq >= ${seq}
    UNION ${reportedIn(userId, conversationId)}`);
  return rows.map((row) => row.id);
}

export function saveTranscript(db: Queries, id: string, transcript: string): Promise<void> {
  return db.run(sql`
    UPDATE messages SET transcript = ${transcript} WHERE id = ${id} AND deleted_at_seq IS NULL`);
}

export function eraseMessage(
  tx: Transaction,
  { id, conversationId }: Pick<MessagePlace, 'id' | 'conversationId'>,
): Promise<void> {
  return tx.run(sql`
    WITH erased AS (
      UPDATE messages SET body = '', media = NULL, waveform = NULL, transcript = NULL,
        lat = NULL, lng = NULL, lang = NULL, call = NULL, gift = NULL,
        deleted_at_seq = ${lastSeqOf(conversationId)}
      WHERE id = ${id} AND deleted_at_seq IS NULL
    )
    DELETE FROM message_documents WHERE message_id = ${id}`);
}
