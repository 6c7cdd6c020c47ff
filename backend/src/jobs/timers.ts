import { sql, type Queries, type Sql } from '../db/database';

/** A due timer that this process holds. Each claim has a fresh token, so a stale holder can change nothing. */
export interface Timer {
  id: string;
  kind: string;
  subjectId: string;
  leaseToken: string;
}

export const leaseSeconds = 9;
const leaseEnd = sql`clock_timestamp() + make_interval(secs => ${leaseSeconds})`;

/** Sets a timer for each `(subject_id, due_at)` row of a query, or moves the one that is set. */
export function setTimers(kind: string, subjects: Sql): Sql {
  return sql`
    INSERT INTO timers (kind, subject_id, due_at)
    SELECT ${kind}, subject.* FROM (${subjects}) subject
    ON CONFLICT (subject_id, kind) DO UPDATE SET due_at = excluded.due_at`;
}

/** Call it in the transaction that writes the timer's cause. */
export function setTimer(db: Queries, kind: string, subjectId: string, dueAt: Date): Promise<void> {
  return db.run(setTimers(kind, sql`SELECT ${subjectId}::uuid, ${dueAt}::timestamptz`));
}

export function cancelTimers(kind: string, subjectIds: Sql): Sql {
  return sql`DELETE FROM timers WHERE kind = ${kind} AND subject_id = ANY (ARRAY(${subjectIds}))`;
}

export function claimDueTimers(
  db: Queries,
  openings: Map<string, number>,
  now: Date,
): Promise<Timer[]> {
  return db.rows(sql`
    UPDATE timers SET lease_token = gen_random_uuid(), leased_until = ${leaseEnd}
    WHERE id = ANY (ARRAY(
      SELECT due.id
      FROM unnest(${[...openings.keys()]}::text[], ${[...openings.values()]}::int[]) AS opening (kind, room),
        LATERAL (
          SELECT id FROM timers
          WHERE kind = opening.kind AND due_at <= ${now} AND leased_until < now()
          ORDER BY due_at LIMIT opening.room
          FOR UPDATE SKIP LOCKED
        ) due
    ))
    RETURNING id, kind, subject_id, lease_token`);
}

function isHeldAs(timers: Timer[]): Sql {
  return sql`
    id = ANY (${timers.map((timer) => timer.id)})
    AND lease_token = ANY (${timers.map((timer) => timer.leaseToken)})`;
}

async function findTokens(db: Queries, query: Sql): Promise<Set<string>> {
  const rows = await db.rows<Pick<Timer, 'leaseToken'>>(query);
  return new Set(rows.map((row) => row.leaseToken));
}

/** Answers with the tokens that still hold. The other timers were cancelled or claimed again. */
export function renewLeases(db: Queries, timers: Timer[]): Promise<Set<string>> {
  // A locked timer is being ended, and waiting for it could close a circle of locks.
  const renewal = sql`
    WITH renewed AS (
      UPDATE timers SET leased_until = ${leaseEnd}
      WHERE id IN (SELECT id FROM timers WHERE ${isHeldAs(timers)} FOR UPDATE SKIP LOCKED)
    )
    SELECT lease_token FROM timers WHERE ${isHeldAs(timers)}`;
  return findTokens(db, renewal);
}

/** Locks the timers for the rest of a transaction, and answers with the tokens that still hold. */
export function lockHeldTimers(db: Queries, timers: Timer[]): Promise<Set<string>> {
  return findTokens(db, sql`SELECT lease_token FROM timers WHERE ${isHeldAs(timers)} FOR UPDATE`);
}

/** The same for one timer. */
export async function stillHolds(db: Queries, timer: Timer): Promise<boolean> {
  return (await lockHeldTimers(db, [timer])).size > 0;
}

export function postponeTimer(db: Queries, timer: Timer, dueAt: Date): Promise<void> {
  return db.run(sql`
    UPDATE timers SET due_at = ${dueAt}, lease_token = NULL, leased_until = DEFAULT
    WHERE id = ${timer.id} AND lease_token = ${timer.leaseToken}`);
}

export function finishTimer(db: Queries, timer: Timer): Promise<void> {
  return db.run(
    sql`DELETE FROM timers WHERE id = ${timer.id} AND lease_token = ${timer.leaseToken}`,
  );
}
