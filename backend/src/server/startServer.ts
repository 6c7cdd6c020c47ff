import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { limits } from '@meanwhile/contract';
import express, { type Router } from 'express';
import { Server } from 'socket.io';
import { minute, second } from '../adapters/clock';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { startWorker } from '../jobs/worker';
import { prepareToClose } from './closing';
import { joinCluster } from './cluster';
import type { Context, Dependencies } from './context';
import { jobs } from './features';
import { mountRoutes } from './http';
import { createHttpServer } from './httpServer';
import { createLiveEvents } from './liveEvents';
import { logRequests } from './requestLog';
import { acceptSockets } from './sockets';
import { trafficOf } from './traffic';

export interface RunningServer {
  url: string;
  ctx: Context;
  io: Server;
  stop(): Promise<void>;
}

const timeouts = {
  // Above a proxy's usual minute, so that it never reuses a connection just as this end closes it.
  keepAliveTimeout: 75 * second,
  // The largest upload, on a slow network.
  requestTimeout: 30 * minute,
};

/** Migrates the database, then serves. `ownRoutes` are the entry point's, and come first. */
export async function startServer(
  dependencies: Dependencies,
  ownRoutes?: Router,
): Promise<RunningServer> {
  const { settings, log } = dependencies;
  const app = express();
  const http = createHttpServer(app, timeouts);
  const io = new Server(http, { serveClient: false, maxHttpBufferSize: limits.requestBytes });

  await migrate(settings.databaseUrl, log);
  const db = openDatabase(settings.databaseUrl, settings.databasePoolSize, log);
  const cluster = await joinCluster(io, db, dependencies);
  await once(http.listen(settings.port, settings.host), 'listening');
  const url = `http://${settings.host}:${(http.address() as AddressInfo).port}`;

  const stopping = new AbortController();
  const ctx: Context = {
    ...dependencies,
    publicUrl: settings.publicUrl ?? url,
    db,
    live: createLiveEvents(io, cluster),
    wakeWorker: () => worker.wake(),
    stopping: stopping.signal,
  };
  const worker = startWorker(ctx, jobs);
  const close = prepareToClose(http, io, ctx);
  app.use(logRequests(ctx));
  mountRoutes(app, ctx, ownRoutes);
  acceptSockets(io, ctx);

  async function stop(): Promise<void> {
    trafficOf(ctx).isDraining = true;
    if (settings.drainMs) await pause(settings.drainMs);
    stopping.abort();
    await Promise.all([worker.stop(), close()]);
    await io.close();
    await cluster.leave();
    await ctx.db.pool.end();
  }
  return { url, ctx, io, stop };
}
