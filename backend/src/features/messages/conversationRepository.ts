import type { Conversation } from '@meanwhile/contract';
import { sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { eitherBlocks } from '../people/fragments';

export interface Membership {
  peerId: string;
  isBlocked: boolean;
}

export function membersWithActivePeers(members = sql`conversation_members`): Sql {
  return sql`${members} member JOIN users peer ON peer.id = member.peer_id AND peer.status = 'active'`;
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
