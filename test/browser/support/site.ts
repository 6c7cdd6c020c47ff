import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { loopback } from '@meanwhile/dev/server/loopback';
import { serverAddress } from '@meanwhile/dev/server/serverAddress';
import { startDevServer } from '@meanwhile/dev/server/startDevServer';
import express from 'express';

export type Site = Awaited<ReturnType<typeof serveSite>>;

/** The built page and a dev server, each on a free port. */
export async function serveSite(databaseUrl: string) {
  const folder = String(process.env.BROWSER_RUN_FOLDER);
  const app = express();
  const pages = app.listen(0, loopback).unref();
  await once(pages, 'listening');
  const pagePort = (pages.address() as AddressInfo).port;

  const starting = startDevServer({
    port: 0,
    pagePort,
    databaseUrl,
    hasRateLimits: false,
    mediaFolder: path.join(folder, 'media'),
    log: createLogger('error'),
  });
  app.use(serverAddress(starting), express.static(path.join(folder, 'page')));
  const { url, ctx, stop } = await starting;

  return {
    url,
    ctx,
    pageUrl: `http://${loopback}:${pagePort}`,
    async stop() {
      pages.close().closeAllConnections();
      await stop();
    },
  };
}
