import type { Silence, Trigger } from '@meanwhile/contract';
import { sql, type Queries, type Transaction } from '../../../db/database';
import { setTimers } from '../../../jobs/timers';
import { venues } from '../venues';
import { reasonNotToAnswer } from './permission';
import { hasOpenWait, type Thread } from './threadState';
import { inSameThread, isBehindAnother, replyTimerKind } from './waitQueue';

export interface NewWait extends Thread {
  personId: string;
  sourceId: string;
  firstSeq: number;
}

export interface Wait extends NewWait {
  id: string;
  trigger: Trigger;
  dueAt: string;
  ownerTypesUntil: string | null;
  failingSince: string | null;
  rewrites: number;
  isBeingWritten: boolean;
  forbiddenBecause: Silence | null;
  isBehindAnother: boolean;
  repliesInLastHour: number;
}

export type WaitKey = Pick<Wait, 'id' | 'trigger'>;

/** Starts those that are allowed and have no open wait to join. */
export function insertWaits(
  tx: Transaction,
  trigger: Trigger,
  waits: NewWait[],
  now: Date,
  dueAt: Date = now,
): Promise<(Thread & WaitKey)[]> {
  return tx.rows(sql`
    WITH started AS (
      INSERT INTO agent_waits (owner_id, thread_id, person_id, source_id, first_seq, trigger, due_at)
      SELECT wait.*, ${trigger}, ${dueAt} FROM unnest(
        ${waits.map((wait) => wait.ownerId)}::uuid[],
        ${waits.map((wait) => wait.threadId)}::uuid[],
        ${waits.map((wait) => wait.personId)}::uuid[],
        ${waits.map((wait) => wait.sourceId)}::uuid[],
        ${waits.map((wait) => wait.firstSeq)}::bigint[]
      ) AS wait (owner_id, thread_id, person_id, source_id, first_seq)
      WHERE CASE
        WHEN ${hasOpenWait(sql`wait.owner_id`, sql`wait.thread_id`, sql`wait.person_id`)} THEN false
        ELSE ${reasonNotToAnswer(trigger, now)} IS NULL END
      RETURNING *
    ), timed AS (${setTimers(replyTimerKind, sql`SELECT id, due_at FROM started`)})
    SELECT id, trigger, owner_id, thread_id FROM started`);
}

export function findThreadOfWait(db: Queries, id: string): Promise<(Thread & WaitKey) | undefined> {
  return db.first(sql`SELECT id, trigger, owner_id, thread_id FROM agent_waits WHERE id = ${id}`);
}

/** Whose Digital Selves owe this person a reply. */
export async function findOwnersOwing(db: Queries, personId: string): Promise<string[]> {
  const waits = await db.rows<{ ownerId: string }>(sql`
    SELECT DISTINCT owner_id FROM agent_waits WHERE person_id = ${personId}`);
  return waits.map(({ ownerId }) => ownerId);
}

export function findWait(
  tx: Transaction,
  { id, trigger }: WaitKey,
  now: Date,
): Promise<Wait | undefined> {
  const underSameLimit =
    venues[trigger].hourlyLimit.per === 'thread'
      ? inSameThread
      : sql`owner_id = wait.owner_id AND trigger = wait.trigger`;
  return tx.first(sql`
    SELECT id, trigger, owner_id, thread_id, person_id, source_id, first_seq, due_at, owner_types_until,
      failing_since, rewrites, is_being_written, ${reasonNotToAnswer(trigger, now)} AS forbidden_because,
      ${isBehindAnother} AS is_behind_another,
      (SELECT count(*) FROM agent_actions WHERE ${underSameLimit} AND silence IS NULL
        AND created_at > ${now}::timestamptz - interval '1 hour') AS replies_in_last_hour
    FROM agent_waits wait WHERE id = ${id}`);
}

/** From here on, a new message starts a wait of its own. */
export function closeWait(tx: Transaction, { id, trigger }: WaitKey): Promise<void> {
  return tx.run(sql`
    UPDATE agent_waits wait SET last_seq = ${venues[trigger].lastSeq}
    WHERE id = ${id} AND last_seq IS NULL`);
}

export function markBeingWritten(tx: Transaction, id: string): Promise<void> {
  return tx.run(sql`UPDATE agent_waits SET is_being_written = true WHERE id = ${id}`);
}

export function markFailing(tx: Transaction, id: string, since: Date): Promise<void> {
  return tx.run(sql`UPDATE agent_waits SET failing_since = ${since} WHERE id = ${id}`);
}

export function countRewrite(tx: Transaction, id: string): Promise<void> {
  return tx.run(
    sql`UPDATE agent_waits SET rewrites = rewrites + 1, is_being_written = false WHERE id = ${id}`,
  );
}

export function markOwnerTyping(
  db: Queries,
  { ownerId, threadId }: Thread,
  until: Date,
): Promise<void> {
  return db.run(sql`
    UPDATE agent_waits SET owner_types_until = ${until}
    WHERE owner_id = ${ownerId} AND thread_id = ${threadId}`);
}
