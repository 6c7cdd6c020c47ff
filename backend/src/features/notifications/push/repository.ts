import type { Message, PushTopic } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../../db/database';
import { fromMessagesShownTo, isSent } from '../../messages/fragments';
import { eitherBlocks, type UserRef } from '../../people/fragments';
import { hasMuted } from '../../settings/fragments';
import { isShown, rootOfSubject } from '../fragments';
import type { Occasion } from '../kinds';

export interface Burst extends Pick<
  Message,
  'conversationId' | 'seq' | 'kind' | 'body' | 'byAgent'
> {
  userId: string;
  senderName: string;
  /** How many messages it holds. The other fields are those of the last. */
  count: number;
}

export function fromTokensOf(user: UserRef): Sql {
  return sql`
    FROM sessions JOIN push_tokens ON push_tokens.session_id = sessions.id
    WHERE sessions.user_id = ${user}`;
}

/** A session keeps its latest token, and a token follows whoever signed in on that phone last. */
export function saveToken(db: Queries, sessionId: string, token: string): Promise<void> {
  return db.run(sql`
    WITH replaced AS (DELETE FROM push_tokens WHERE session_id = ${sessionId} AND token <> ${token})
    INSERT INTO push_tokens (token, session_id)
    SELECT ${token}, id FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
    ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`);
}

/** Nothing for someone who has turned this topic off. */
export function findRecipient(
  db: Queries,
  userId: string,
  topic: PushTopic,
  now: Date,
): Promise<{ language: string; tokens: string[] } | undefined> {
  return db.first(sql`
    SELECT language, ARRAY(SELECT token ${fromTokensOf(userId)} AND expires_at > ${now}) AS tokens
    FROM users WHERE id = ${userId} AND status = 'active' AND NOT ${hasMuted(userId, topic)}`);
}

export function findUnreadNotification(
  db: Queries,
  id: string,
  since: Date,
  now: Date,
): Promise<(Occasion & { userId: string; actorName: string }) | undefined> {
  return db.first(sql`
    SELECT user_id, actor_id, kind, subject_id, ${rootOfSubject('told')},
      (SELECT display_name FROM users WHERE id = told.actor_id) AS actor_name
    FROM notifications told
    WHERE id = ${id} AND NOT is_read AND created_at > ${since} AND ${isShown(sql`told.user_id`, 'told', now)}`);
}

/** What is still unread and untold up to this message. Nothing if a later one will speak for it. */
export function findBurstEndingAt(
  db: Queries,
  messageId: string,
  since: Date,
): Promise<Burst | undefined> {
  return db.first(sql`
    SELECT member.conversation_id, member.user_id, sender.display_name AS sender_name, burst.*
    FROM messages ending
    JOIN users sender ON sender.id = ending.sender_id AND sender.status = 'active'
    JOIN conversation_members member
      ON member.conversation_id = ending.conversation_id AND member.peer_id = sender.id,
    LATERAL (
      SELECT message.seq, message.kind, message.body, message.by_agent, count(*) OVER ()
      ${fromMessagesShownTo(sql`member.user_id`, sql`ending.conversation_id`)}
        AND message.sender_id = sender.id AND ${isSent} AND message.created_at > ${since}
        AND message.seq > greatest(member.read_seq, member.pushed_seq)
      ORDER BY message.seq DESC LIMIT 1
    ) burst
    WHERE ending.id = ${messageId} AND NOT ${eitherBlocks(sql`member.user_id`, sql`sender.id`)}
      AND NOT EXISTS (
        SELECT FROM messages later WHERE later.conversation_id = ending.conversation_id
          AND later.seq > ending.seq AND later.sender_id = ending.sender_id AND later.kind <> 'gift')`);
}

export function markPushed(db: Queries, { conversationId, userId, seq }: Burst): Promise<void> {
  return db.run(sql`
    UPDATE conversation_members SET pushed_seq = greatest(pushed_seq, ${seq})
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}
