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

function inThread(owner: Sql, thread: Sql): Sql {
  return sql`owner_id = ${owner} AND thread_id = ${thread}`;
}

export function isTakenOver(owner: Sql, thread: Sql): Sql {
  return sql`EXISTS (SELECT FROM takeovers WHERE ${inThread(owner, thread)})`;
}

function replyDueAt(owner: Sql, thread: Sql): Sql {
  return sql`(SELECT min(due_at) FROM agent_waits WHERE ${inThread(owner, thread)})`;
}

function needsYou(owner: Sql, thread: Sql): Sql {
  return sql`EXISTS (SELECT FROM agent_actions WHERE ${inThread(owner, thread)} AND needs_you)`;
}

/** Whether this person's next words would join a wait that has already started. */
export function hasOpenWait(owner: Sql, thread: Sql, person: Sql): Sql {
  return sql`((
    SELECT true FROM agent_waits
    WHERE ${inThread(owner, thread)} AND person_id = ${person} AND last_seq IS NULL) IS TRUE)`;
}

/**
 * Whether a message would join the recipient's wait, with nothing of the sender's own to stand down.
 * Read it under the thread's lock, without which no wait starts, closes or comes to need its owner.
 */
export function onlyJoinsWait(sender: Sql, recipient: Sql, thread: Sql): Sql {
  return sql`(${hasOpenWait(recipient, thread, sender)}
    AND ${replyDueAt(sender, thread)} IS NULL AND NOT ${needsYou(sender, thread)})`;
}

/** The columns of a `ThreadState`. */
export function threadStateColumns(owner: Sql, thread: Sql): Sql {
  return sql`
    ${replyDueAt(owner, thread)} AS reply_due_at, ${needsYou(owner, thread)} AS needs_you,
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
