import type { Models } from '@meanwhile/backend/src/adapters/model/model';
import { folderStorage } from '@meanwhile/backend/src/adapters/storage/folderStorage';
import { openDatabase, sql } from '@meanwhile/backend/src/db/database';
import { migrate } from '@meanwhile/backend/src/db/migrate';
import type { Dependencies } from '@meanwhile/backend/src/server/context';
import { createRateLimiter } from '@meanwhile/backend/src/server/rateLimiter';
import { startServer, type RunningServer } from '@meanwhile/backend/src/server/startServer';
import cors from 'cors';
import { Router } from 'express';
import { seedIfEmpty } from '../seed/seed';
import type { SeedDependencies } from '../seed/stage';
import { builtPrograms } from './builtPrograms';
import { devRoutes } from './devRoutes';
import { createInbox } from './inbox';
import { loopback, originsOf, refuseOtherSites } from './loopback';
import { loadClock, type MovableClock } from './movableClock';
import { createPushRelay } from './pushRelay';
import { standInModel } from './standInModel';
import { standInStores } from './standInStore';
import { standInSpeech } from './standInSpeech';
import { switchableModel } from './switchableModel';

interface DevServerOptions {
  port: number;
  pagePort: number;
  databaseUrl: string;
  redisUrl?: string;
  relay?: Dependencies['settings']['relay'];
  hasRateLimits: boolean;
  mediaFolder: string;
  log: Dependencies['log'];
  realModel?: { name: string; models: Models };
  /** These two work beside the stand-in chat model too. */
  embedding?: Models['embedding'];
  speech?: Models['speech'];
}

/** The seed is one transaction, so an interrupted start leaves nothing behind. */
async function prepareDatabase(dependencies: SeedDependencies): Promise<MovableClock> {
  const { settings, log } = dependencies;
  await migrate(settings.databaseUrl, log);
  const db = openDatabase(settings.databaseUrl, 1, log);
  try {
    return await db.transaction(async (tx) => {
      await tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('dev seed'))`);
      await seedIfEmpty(dependencies, { ...tx, pool: db.pool, transaction: (work) => work(tx) });
      return loadClock(tx);
    });
  } finally {
    await db.pool.end();
  }
}

/** The real server with stand-ins handed in. It listens only once the seed is in. */
export async function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  const { port, databaseUrl, redisUrl, log, realModel } = options;
  const inbox = createInbox();
  const basics: SeedDependencies = {
    settings: {
      host: loopback,
      port,
      databaseUrl,
      databasePoolSize: 10,
      redisUrl,
      secret: 'known to all, and so only for a server on loopback',
      relay: options.relay,
      trustedProxies: 0,
      modelConcurrency: 64,
      programsFolder: await builtPrograms(),
    },
    log,
    storage: folderStorage(options.mediaFolder),
    mail: inbox,
    sms: inbox,
    stores: standInStores,
    rateLimiter: { spend: () => Promise.resolve() },
  };
  const clock = await prepareDatabase(basics);
  const model = switchableModel(realModel?.models.chat ?? standInModel());
  const push = createPushRelay(log);

  const pageOrigins = originsOf(options.pagePort);
  const ownRoutes = Router().use(cors({ origin: pageOrigins, maxAge: 3600 }));
  const server = await startServer(
    {
      ...basics,
      clock,
      push,
      models: {
        chat: model,
        embedding: options.embedding,
        speech: options.speech ?? standInSpeech,
      },
      rateLimiter: options.hasRateLimits ? createRateLimiter() : basics.rateLimiter,
    },
    ownRoutes,
  );
  ownRoutes.use(
    '/dev',
    refuseOtherSites(pageOrigins),
    devRoutes(server, { clock, inbox, push, model, modelName: realModel?.name ?? null }),
  );
  return server;
}
