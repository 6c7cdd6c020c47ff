import type { Clock } from '@meanwhile/backend/src/adapters/clock';
import { sql, type Queries } from '@meanwhile/backend/src/db/database';
import type { RunningServer } from '@meanwhile/backend/src/server/startServer';

export interface MovableClock extends Clock {
  leadMs: number;
}

const movedElsewhere = 'dev:clock';

/** The lead is kept in the database, beside the rows that were dated by it. */
export async function loadClock(db: Queries): Promise<MovableClock> {
  await db.run(sql`CREATE TABLE IF NOT EXISTS dev_clock AS SELECT 0::bigint AS lead_ms`);
  const { leadMs } = await db.one<{ leadMs: number }>(sql`SELECT lead_ms FROM dev_clock`);
  const clock: MovableClock = { leadMs, now: () => new Date(Date.now() + clock.leadMs) };
  return clock;
}

/** Gives a function that moves the clock of this server and of any that share its Redis. */
export function clockMover(
  { ctx, io }: RunningServer,
  clock: MovableClock,
): (advanceMs: number) => Promise<void> {
  function adopt(leadMs: number): void {
    clock.leadMs = Math.max(clock.leadMs, leadMs);
    ctx.wakeWorker();
    io.local.emit('clock', { now: clock.now().toISOString() });
  }
  io.on(movedElsewhere, adopt);

  return async (advanceMs) => {
    const { leadMs } = await ctx.db.one<{ leadMs: number }>(
      sql`UPDATE dev_clock SET lead_ms = lead_ms + ${advanceMs} RETURNING lead_ms`,
    );
    if (ctx.settings.redisUrl) io.serverSideEmit(movedElsewhere, leadMs);
    adopt(leadMs);
  };
}
