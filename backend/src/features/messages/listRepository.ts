import { limits, type Conversation } from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql } from '../../db/database';
import { walking } from '../../db/walking';
import { threadStateColumns } from '../agents/replies/threadState';
import { hasReported } from '../moderation/fragments';
import {
  eitherBlocks,
  nameMatches,
  storedPerson,
  wordsMatch,
  type StoredPerson,
} from '../people/fragments';
import { membersWithActivePeers } from './conversationRepository';
import { fromMessagesInOrder, messageJson } from './fragments';
import type { StoredMessage } from './present';

export type StoredConversation = Omit<Conversation, 'peer' | 'lastMessage'> & {
  peer: StoredPerson;
  lastMessage: StoredMessage | null;
};
type ListPosition = [lastMessageAt: string, id: string];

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
