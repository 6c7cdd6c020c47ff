import { limits, type Conversation } from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { threadStateColumns } from '../agents/replies/threadState';
import { walking } from '../lists/fragments';
import { hasReported } from '../moderation/fragments';
import {
  eitherBlocks,
  nameMatches,
  storedPerson,
  wordsMatch,
  type StoredPerson,
} from '../people/fragments';
import {
  fromMessagesInOrder,
  fromMessagesShownTo,
  isNews,
  lastSeqOf,
  messageJson,
} from './fragments';
import type { StoredMessage } from './present';

export type StoredConversation = Omit<Conversation, 'peer' | 'lastMessage'> & {
  peer: StoredPerson;
  lastMessage: StoredMessage | null;
};
type ListPosition = [lastMessageAt: string, id: string];

export interface Membership {
  peerId: string;
  isBlocked: boolean;
}

function membersWithActivePeers(members = sql`conversation_members`): Sql {
  return sql`${members} member JOIN users peer ON peer.id = member.peer_id AND peer.status = 'active'`;
}

function conversationsOf(userId: string, members?: Sql): Sql {
  const conversationId = sql`member.conversation_id`;
  return sql`
    SELECT conversation.id, conversation.kind, conversation.member_ids, ${storedPerson('peer')} AS peer,
      conversation.agent_id, (SELECT name FROM agents WHERE id = conversation.agent_id) AS agent_name,
      member.last_message_at, member.unread_count, member.read_seq,
      (SELECT ${messageJson} ${fromMessagesInOrder(userId, conversationId, sql`DESC`)} LIMIT 1) AS last_message,
      CASE WHEN ${eitherBlocks(sql`member.user_id`, sql`peer.id`)} THEN 0 ELSE (
        SELECT read_seq FROM conversation_members
        WHERE conversation_id = ${conversationId} AND user_id = peer.id
      ) END AS peer_read_seq,
      EXISTS (SELECT FROM blocks WHERE blocker_id = member.user_id AND blocked_id = peer.id) AS blocked_by_you,
      ${threadStateColumns(sql`member.user_id`, conversationId)}
    FROM ${membersWithActivePeers(members)}
    JOIN conversations conversation ON conversation.id = ${conversationId}
    WHERE member.user_id = ${userId}`;
}

export function findConversation(
  db: Queries,
  userId: string,
  id: string,
): Promise<StoredConversation | undefined> {
  return db.first(sql`${conversationsOf(userId)} AND member.conversation_id = ${id}`);
}

/** One that is not listed can still be searched for, so that its messages can be reported after a block. */
function isListedFor(userId: string): Sql {
  const agentId = sql`(SELECT agent_id FROM conversations WHERE id = member.conversation_id)`;
  return sql`(${eitherBlocks(userId, sql`member.peer_id`)} OR ${hasReported(userId, agentId)}) IS FALSE`;
}

function agentMatches(search: string): Sql {
  return sql`(
    SELECT ${wordsMatch(sql`' ' || folded_words`, search)} FROM agents WHERE id = conversation.agent_id)`;
}

function isListedAfter([lastMessageAt, id]: ListPosition): Sql {
  return sql`
    member.last_message_minute <= ${lastMessageAt}
    AND (member.last_message_at, member.conversation_id) < (${lastMessageAt}, ${id})`;
}

export function findConversations(
  db: Queries,
  userId: string,
  search: string,
  after?: ListPosition,
): Promise<StoredConversation[]> {
  const latestFirst = sql`
    ORDER BY member.last_message_minute DESC, member.last_message_at DESC, member.conversation_id DESC`;
  const members = walking(sql`
    SELECT * FROM conversation_members member
    WHERE user_id = ${userId} AND last_message_minute IS NOT NULL
    ${after ? sql`AND ${isListedAfter(after)}` : empty} ${latestFirst}`);
  return db.rows(sql`
    ${conversationsOf(userId, members)}
    AND ${search ? sql`(${nameMatches('peer', search)} OR ${agentMatches(search)})` : isListedFor(userId)}
    ${latestFirst} LIMIT ${limits.pageSize + 1}`);
}

async function upsertConversation(
  db: Queries,
  { kind, memberIds, agentId }: Pick<Conversation, 'kind' | 'memberIds' | 'agentId'>,
): Promise<string> {
  // The idle update makes the statement answer with the row that was already there.
  const { id } = await db.one<{ id: string }>(sql`
    WITH conversation AS (
      INSERT INTO conversations (kind, member_ids, agent_id) VALUES (${kind}, ${memberIds}, ${agentId})
      ON CONFLICT (kind, member_ids) DO UPDATE SET last_seq = conversations.last_seq
      RETURNING id, member_ids
    ), members AS (
      INSERT INTO conversation_members (conversation_id, user_id, peer_id)
      SELECT id, member_ids[side], member_ids[3 - side] FROM conversation, generate_series(1, 2) side
      ON CONFLICT DO NOTHING
    )
    SELECT id FROM conversation`);
  return id;
}

export function ensureConversation(db: Queries, userId: string, peerId: string): Promise<string> {
  return upsertConversation(db, { kind: 'dm', memberIds: [userId, peerId].sort(), agentId: null });
}

export function ensureAgentChat(
  db: Queries,
  { agentId, ownerId }: { agentId: string; ownerId: string },
  visitorId: string,
): Promise<string> {
  return upsertConversation(db, { kind: 'agent', memberIds: [ownerId, visitorId], agentId });
}

export function findReachability(
  db: Queries,
  userId: string,
  peerId: string,
): Promise<{ isBlocked: boolean } | undefined> {
  return db.first(sql`
    SELECT ${eitherBlocks(userId, peerId)} AS is_blocked
    FROM users WHERE id = ${peerId} AND status = 'active'`);
}

export function findMembership(
  db: Queries,
  userId: string,
  conversationId: string,
): Promise<Membership | undefined> {
  return db.first(sql`
    SELECT peer_id, ${eitherBlocks(userId, sql`peer_id`)} AS is_blocked
    FROM ${membersWithActivePeers()}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

export function findMemberIds(db: Queries, id: string): Promise<{ memberIds: string[] }> {
  return db.one(sql`SELECT member_ids FROM conversations WHERE id = ${id}`);
}

/** Whatever numbers, counts or deletes messages takes this lock first. */
export async function lockConversations(
  tx: Transaction,
  ids: string[],
): Promise<Map<string, number>> {
  const rows = await tx.rows<{ id: string; lastSeq: number }>(sql`
    SELECT id, last_seq FROM conversations WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`);
  return new Map(rows.map(({ id, lastSeq }) => [id, lastSeq]));
}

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

export function countUnreadConversations(
  db: Queries,
  userId: string,
): Promise<{ conversations: number }> {
  return db.one(sql`
    SELECT count(*) AS conversations FROM (
      SELECT FROM ${membersWithActivePeers()}
      WHERE user_id = ${userId} AND last_message_minute IS NOT NULL AND unread_count > 0
        AND ${isListedFor(userId)}
      LIMIT ${limits.countedUnread + 1}) counted`);
}
