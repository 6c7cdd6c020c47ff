import type { Call } from '@meanwhile/contract';
import { sql, type Queries, type Transaction } from '../../db/database';
import type { SocketCaller } from '../../server/handlerTypes';
import { eitherBlocks, storedPerson, type StoredPerson } from '../people/fragments';

export interface StoredCall extends Omit<Call, 'caller'> {
  caller: StoredPerson;
  seenAt: string;
  isBlocked: boolean;
}

type NewCall = Pick<Call, 'conversationId' | 'callerId' | 'calleeId' | 'mode'>;
export type Ending = Exclude<Call['state'], 'ringing' | 'active'>;

const columns = sql`
  calls.*, (SELECT ${storedPerson('users')} FROM users WHERE users.id = caller_id) AS caller,
  ${eitherBlocks(sql`caller_id`, sql`callee_id`)} AS is_blocked`;

/** Taken before asking whether someone is in a call, so that nobody gets into two. */
export function lockPeople(tx: Transaction, userIds: string[]): Promise<void> {
  return tx.run(sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);
}

export function findOpenCalls(db: Queries, userIds: string[]): Promise<StoredCall[]> {
  return db.rows(sql`
    SELECT ${columns} FROM calls
    WHERE ended_at IS NULL AND (caller_id = ANY (${userIds}) OR callee_id = ANY (${userIds}))`);
}

export function lockCall(tx: Transaction, id: string): Promise<StoredCall | undefined> {
  return tx.first(sql`SELECT ${columns} FROM calls WHERE id = ${id} FOR NO KEY UPDATE`);
}

export function insertCall(
  tx: Transaction,
  { conversationId, callerId, calleeId, mode }: NewCall,
  state: 'ringing' | 'missed',
  now: Date,
): Promise<StoredCall> {
  return tx.one(sql`
    INSERT INTO calls (conversation_id, caller_id, callee_id, mode, state, started_at, seen_at, ended_at)
    VALUES (${conversationId}, ${callerId}, ${calleeId}, ${mode}, ${state}, ${now}, ${now},
      ${state === 'missed' ? now : null})
    RETURNING ${columns}`);
}

export function markAnswered(tx: Transaction, id: string, now: Date): Promise<StoredCall> {
  return tx.one(sql`
    UPDATE calls SET state = 'active', answered_at = ${now}, seen_at = ${now}
    WHERE id = ${id} RETURNING ${columns}`);
}

export function markEnded(
  tx: Transaction,
  id: string,
  state: Ending,
  at: Date,
): Promise<StoredCall> {
  return tx.one(sql`
    UPDATE calls SET state = ${state}, ended_at = ${at} WHERE id = ${id} RETURNING ${columns}`);
}

export function markSeen(tx: Transaction, id: string, now: Date): Promise<void> {
  return tx.run(sql`UPDATE calls SET seen_at = ${now} WHERE id = ${id}`);
}

export function savePhone(tx: Transaction, callId: string, phone: SocketCaller): Promise<void> {
  return tx.run(sql`
    INSERT INTO call_phones (call_id, user_id, session_id, socket_id)
    VALUES (${callId}, ${phone.userId}, ${phone.sessionId}, ${phone.socketId})
    ON CONFLICT (call_id, user_id) DO UPDATE SET socket_id = excluded.socket_id`);
}

/** One while the call rings, two once it is answered, and none when it is over. */
export function findPhones(db: Queries, callId: string): Promise<SocketCaller[]> {
  return db.rows(sql`
    SELECT user_id, session_id, socket_id FROM call_phones JOIN calls ON calls.id = call_id
    WHERE call_id = ${callId} AND ended_at IS NULL`);
}
