import { sql, type Transaction } from '../../../db/database';
import { setTimers } from '../../../jobs/timers';
import { selectThreads, type Thread } from './threadState';
import type { WaitKey } from './waitRepository';

export const replyTimerKind = 'agent_reply';

export const inSameThread = sql`owner_id = wait.owner_id AND thread_id = wait.thread_id`;
export const isBehindAnother = sql`
  EXISTS (SELECT FROM agent_waits WHERE ${inSameThread} AND first_seq < wait.first_seq)`;

/** If an earlier wait is ahead of it, puts off a wait's timer until `startNextWaits`, or `latest`. */
export function queueBehindOthers(tx: Transaction, { id }: WaitKey, latest: Date): Promise<void> {
  const queued = sql`
    SELECT id, ${latest}::timestamptz FROM agent_waits wait WHERE id = ${id} AND ${isBehindAnother}`;
  return tx.run(setTimers(replyTimerKind, queued));
}

export function startNextWaits(tx: Transaction, threads: Thread[], now: Date): Promise<void> {
  const next = sql`
    SELECT id, ${now}::timestamptz FROM agent_waits wait
    WHERE (owner_id, thread_id) IN (${selectThreads(threads)}) AND NOT ${isBehindAnother}`;
  return tx.run(setTimers(replyTimerKind, next));
}

export function bringWaitsForward(
  tx: Transaction,
  { ownerId, threadId }: Thread,
  now: Date,
): Promise<void> {
  return tx.run(sql`
    WITH hurried AS (
      UPDATE agent_waits SET due_at = least(due_at, ${now}), owner_types_until = NULL
      WHERE owner_id = ${ownerId} AND thread_id = ${threadId}
      RETURNING id, due_at
    )
    ${setTimers(replyTimerKind, sql`TABLE hurried`)}`);
}
