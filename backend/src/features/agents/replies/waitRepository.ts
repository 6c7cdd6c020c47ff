import type { Silence, Trigger } from '@meanwhile/contract';
import { sql, type Queries, type Transaction } from '../../../db/database';
import { setTimers } from '../../../jobs/timers';
import { venues } from '../venues';
import type { ReplyRequest } from '../writing/types';
import { replyRequest } from './briefing';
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
  request: ReplyRequest;
}

export type WaitKey = Pick<Wait, 'id' | 'trigger'>;

/** What has changed for a wait that goes on. */
export type Progress = Partial<Pick<Wait, 'isBeingWritten' | 'failingSince' | 'rewrites'>>;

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

export async function findThreadsOfWaits(
  db: Queries,
  ids: string[],
): Promise<((Thread & WaitKey) | undefined)[]> {
  const waits = await db.rows<Thread & WaitKey>(sql`
    SELECT id, trigger, owner_id, thread_id FROM agent_waits WHERE id = ANY (${ids})`);
  return ids.map((id) => waits.find((wait) => wait.id === id));
}

/** Whose Digital Selves owe this person a reply. */
export async function findOwnersOwing(db: Queries, personId: string): Promise<string[]> {
  const waits = await db.rows<{ ownerId: string }>(sql`
    SELECT DISTINCT owner_id FROM agent_waits WHERE person_id = ${personId}`);
  return waits.map(({ ownerId }) => ownerId);
}

export function findWaits(
  tx: Transaction,
  trigger: Trigger,
  keys: WaitKey[],
  now: Date,
): Promise<Wait[]> {
  const underSameLimit =
    venues[trigger].hourlyLimit.per === 'thread'
      ? inSameThread
      : sql`owner_id = wait.owner_id AND trigger = wait.trigger`;
  return tx.rows(sql`
    SELECT id, trigger, owner_id, thread_id, person_id, source_id, first_seq, due_at, owner_types_until,
      failing_since, rewrites, is_being_written, ${reasonNotToAnswer(trigger, now)} AS forbidden_because,
      ${isBehindAnother} AS is_behind_another, ${replyRequest(trigger, now)} AS request,
      (SELECT count(*) FROM agent_actions WHERE ${underSameLimit} AND silence IS NULL
        AND created_at > ${now}::timestamptz - interval '1 hour') AS replies_in_last_hour
    FROM agent_waits wait WHERE id = ANY (${keys.map(({ id }) => id)})`);
}

/** From here on, a new message starts a wait of its own. Also stores each one's progress. */
export function closeWaits(
  tx: Transaction,
  trigger: Trigger,
  waits: (Progress & { id: string })[],
): void {
  if (waits.length === 0) return;
  tx.enqueue(sql`
    UPDATE agent_waits wait SET last_seq = coalesce(last_seq, ${venues[trigger].lastSeq}),
      is_being_written = coalesce(progress."isBeingWritten", is_being_written),
      failing_since = coalesce(progress."failingSince", failing_since),
      rewrites = coalesce(progress.rewrites, wait.rewrites)
    FROM json_to_recordset(${JSON.stringify(waits)})
      AS progress (id uuid, "isBeingWritten" boolean, "failingSince" timestamptz, rewrites int)
    WHERE wait.id = progress.id AND wait.id = ANY (${waits.map(({ id }) => id)})`);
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
