import type { ThreadState } from '@meanwhile/contract';
import { sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import { requireMembership } from '../../messages/conversations';
import { cancelForbiddenWaits } from './endWaits';
import { lockAgents } from './locks';
import { announceActivity, findThreadState, type Thread } from './threadState';
import { bringWaitsForward } from './waitQueue';

export async function requireConversation(
  ctx: Context,
  ownerId: string,
  threadId: string,
): Promise<Thread> {
  await requireMembership(ctx.db, ownerId, threadId);
  return { ownerId, threadId };
}

function changeThread(
  ctx: Context,
  thread: Thread,
  change: (tx: Transaction) => Promise<void>,
): Promise<ThreadState> {
  return ctx.db.transaction(async (tx) => {
    await lockAgents(tx, [thread.ownerId], 'change');
    await change(tx);
    const [state] = await Promise.all([
      findThreadState(tx, thread),
      announceActivity(ctx, tx, [thread]),
    ]);
    return state;
  });
}

export function takeOver(ctx: Context, thread: Thread): Promise<ThreadState> {
  return changeThread(ctx, thread, async (tx) => {
    await tx.run(sql`
      INSERT INTO takeovers (owner_id, thread_id) VALUES (${thread.ownerId}, ${thread.threadId})
      ON CONFLICT DO NOTHING`);
    await cancelForbiddenWaits(ctx, tx, thread.ownerId);
  });
}

export function handBack(ctx: Context, thread: Thread): Promise<ThreadState> {
  return changeThread(ctx, thread, (tx) =>
    tx.run(sql`
      DELETE FROM takeovers WHERE owner_id = ${thread.ownerId} AND thread_id = ${thread.threadId}`),
  );
}

export function replyNow(ctx: Context, thread: Thread): Promise<ThreadState> {
  return changeThread(ctx, thread, async (tx) => {
    await bringWaitsForward(tx, thread, ctx.clock.now());
    tx.afterCommit(ctx.wakeWorker);
  });
}
