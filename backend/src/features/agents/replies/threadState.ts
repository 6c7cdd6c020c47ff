import type { ThreadState } from '@meanwhile/contract';
import { sql, type Queries, type Sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';

/** A conversation, a comment with its answers, or a greeting, from the side of one person's agent. */
export interface Thread {
  ownerId: string;
  threadId: string;
}

export function selectThreads(threads: Thread[]): Sql {
  return sql`
    SELECT * FROM unnest(
      ${threads.map((thread) => thread.ownerId)}::uuid[],
      ${threads.map((thread) => thread.threadId)}::uuid[]
    ) AS thread (owner_id, thread_id)`;
}

export function isTakenOver(owner: Sql, thread: Sql): Sql {
  return sql`EXISTS (SELECT FROM takeovers WHERE owner_id = ${owner} AND thread_id = ${thread})`;
}

/** The columns of a `ThreadState`. */
export function threadStateColumns(owner: Sql, thread: Sql): Sql {
  const inThread = sql`owner_id = ${owner} AND thread_id = ${thread}`;
  return sql`
    (SELECT min(due_at) FROM agent_waits WHERE ${inThread}) AS reply_due_at,
    EXISTS (SELECT FROM agent_actions WHERE ${inThread} AND needs_you) AS needs_you,
    ${isTakenOver(owner, thread)} AS taken_over`;
}

export function findThreadState(db: Queries, { ownerId, threadId }: Thread): Promise<ThreadState> {
  return db.one(sql`SELECT ${threadStateColumns(sql`${ownerId}`, sql`${threadId}`)}`);
}

/** Tells each owner's phones, after the commit, how their thread now stands. */
export async function announceThreads(
  ctx: Context,
  tx: Transaction,
  threads: Thread[],
): Promise<void> {
  if (threads.length === 0) return;
  const states = await tx.rows<Thread & ThreadState>(sql`
    SELECT DISTINCT thread.*, ${threadStateColumns(sql`thread.owner_id`, sql`thread.thread_id`)}
    FROM (${selectThreads(threads)}) thread`);
  tx.afterCommit(() => {
    for (const { ownerId, ...state } of states) ctx.live.tell([ownerId], 'thread:changed', state);
  });
}

/** The same, for a change that shows in Activity too. */
export async function announceActivity(
  ctx: Context,
  tx: Transaction,
  threads: Thread[],
): Promise<void> {
  await announceThreads(ctx, tx, threads);
  const ownerIds = threads.map((thread) => thread.ownerId);
  tx.afterCommit(() => ctx.live.tell(ownerIds, 'activity:changed', {}));
}
