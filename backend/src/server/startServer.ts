import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { limits } from '@meanwhile/contract';
import express, { type Router } from 'express';
import { Server } from 'socket.io';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { startWorker } from '../jobs/worker';
import { joinCluster } from './cluster';
import type { Context, Dependencies } from './context';
import { jobs } from './features';
import { mountRoutes } from './http';
import { createLiveEvents } from './liveEvents';
import { acceptSockets } from './sockets';

export interface RunningServer {
  url: string;
  ctx: Context;
  io: Server;
  stop(): Promise<void>;
}

/** Migrates the database, then serves. `ownRoutes` are the entry point's, and come first. */
export async function startServer(
  dependencies: Dependencies,
  ownRoutes?: Router,
): Promise<RunningServer> {
  const { settings, log } = dependencies;
  const app = express();
  const http = createServer(app);
  const io = new Server(http, { serveClient: false, maxHttpBufferSize: limits.requestBytes });

  await migrate(settings.databaseUrl, log);
  const leaveCluster = await joinCluster(io, dependencies);
  await once(http.listen(settings.port, settings.host), 'listening');
  const url = `http://${settings.host}:${(http.address() as AddressInfo).port}`;

  const stopping = new AbortController();
  const ctx: Context = {
    ...dependencies,
    publicUrl: settings.publicUrl ?? url,
    db: openDatabase(settings.databaseUrl, settings.databasePoolSize, log),
    live: createLiveEvents(io),
    wakeWorker: () => worker.wake(),
    stopping: stopping.signal,
  };
  const worker = startWorker(ctx, jobs);
  mountRoutes(app, ctx, ownRoutes);
  acceptSockets(io, ctx);

  async function stop(): Promise<void> {
    stopping.abort();
    await worker.stop();
    await io.close();
    await leaveCluster();
    await ctx.db.pool.end();
  }
  return { url, ctx, io, stop };
}
