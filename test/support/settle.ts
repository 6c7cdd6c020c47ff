import { setTimeout as pause } from 'node:timers/promises';
import { sql } from '@meanwhile/backend/src/db/database';
import type { Context } from '@meanwhile/backend/src/server/context';
import type { ScriptedModel } from './scriptedModel';

const patienceMs = 20_000;

// A job whose timer was cancelled leaves no row to watch, so this also watches the pool: the server
// is at rest if no connection is in use, and none but ours is taken while the timers are counted.
async function isAtRest({ db, clock, settings }: Context, model: ScriptedModel): Promise<boolean> {
  const isPoolIdle = () => db.pool.idleCount === db.pool.totalCount && !db.pool.waitingCount;
  if (!isPoolIdle()) return false;

  let taken = 0;
  const count = () => taken++;
  db.pool.on('acquire', count);
  const { running, unclaimed } = await db.one<{ running: number; unclaimed: number }>(sql`
    SELECT count(lease_token) AS running, count(*) - count(lease_token) AS unclaimed
    FROM timers WHERE due_at <= ${clock.now()}`);
  db.pool.off('acquire', count);

  const hanging = model.hanging.size;
  const canStartMore = unclaimed > 0 && hanging < settings.modelConcurrency;
  return taken === 1 && isPoolIdle() && running <= hanging && !canStartMore;
}

/** Waits until all due work is done, except what hangs in the model. */
export async function settle(ctx: Context, model: ScriptedModel): Promise<void> {
  const deadline = Date.now() + patienceMs;
  for (let round = 0; Date.now() < deadline; round++) {
    if (round % 10 === 0) ctx.wakeWorker();
    await pause(2);
    if (await isAtRest(ctx, model)) return;
  }
  throw new Error('Timers are still due: a job is stuck, or keeps asking to run at once.');
}
