import type { Server } from 'socket.io';
import { isConnectionLost, type Database } from '../db/database';
import { startCatchUp } from './cluster/catchUp';
import { claimDatabase } from './cluster/claimDatabase';
import { shareEvents } from './cluster/shareEvents';
import type { Dependencies } from './context';

export interface Cluster {
  /** Whether this server may be failing to hear the others. */
  isOutOfTouch(): boolean;
  leave(): Promise<void>;
}

/** Takes this process's place among the servers of its database. */
export async function joinCluster(
  io: Server,
  db: Database,
  dependencies: Dependencies,
): Promise<Cluster> {
  const { redisUrl } = dependencies.settings;
  let redis: Awaited<ReturnType<typeof shareEvents>> | undefined;
  const isOutOfTouch = (): boolean => redis?.pulse.isOutOfTouch ?? false;
  const catchUpEverywhere = (): void => (redis ? redis.pulse.skip() : catchUp.request());

  const releaseDatabase = await claimDatabase(dependencies, catchUpEverywhere);
  const catchUp = startCatchUp(io, db, dependencies.log, isOutOfTouch);
  if (redisUrl) redis = await shareEvents(io, redisUrl, dependencies, catchUp.request);
  // A commit whose answer was lost has happened all the same, and its events never left.
  db.pool.on('release', (error) => error && isConnectionLost(error) && catchUpEverywhere());

  return {
    isOutOfTouch,
    async leave() {
      catchUp.stop();
      await redis?.leave();
      await releaseDatabase();
    },
  };
}
