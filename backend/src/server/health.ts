import type { Express } from 'express';
import { sql } from '../db/database';
import type { Context } from './context';
import { trafficOf } from './traffic';

async function readiness(ctx: Context): Promise<'ready' | 'draining' | 'no_database'> {
  if (trafficOf(ctx).isDraining) return 'draining';
  return ctx.db.run(sql`SELECT 1`).then(
    () => 'ready',
    () => 'no_database',
  );
}

/** Readiness leaves out Redis, storage and the model, since most of the app works without each. */
export function mountHealth(app: Express, ctx: Context): void {
  app.get('/health/live', (_request, response) => void response.json({ status: 'alive' }));
  app.get('/health', async (_request, response) => {
    const status = await readiness(ctx);
    response.status(status === 'ready' ? 200 : 503).json({ status });
  });
}
