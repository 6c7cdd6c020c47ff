import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { loopback } from '@meanwhile/dev/server/loopback';
import { serverAddress } from '@meanwhile/dev/server/serverAddress';
import { startDevServer } from '@meanwhile/dev/server/startDevServer';
import express from 'express';

export type Site = Awaited<ReturnType<typeof serveSite>>;

/** The built page and a dev server, each on a free port. */
export async function serveSite(databaseUrl: string, { isCopy = false } = {}) {
  const folder = String(process.env.BROWSER_RUN_FOLDER);
  // A test that moves the clock erases the files of expired stories, so each gets its own copy.
  const seededMedia = path.join(folder, 'media');
  const mediaFolder = isCopy ? path.join(folder, randomUUID()) : seededMedia;
  if (isCopy) await cp(seededMedia, mediaFolder, { recursive: true });

  const app = express();
  const pages = app.listen(0, loopback).unref();
  await once(pages, 'listening');
  const pagePort = (pages.address() as AddressInfo).port;

  const starting = startDevServer({
    port: 0,
    pagePort,
    databaseUrl,
    hasRateLimits: false,
    mediaFolder,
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
      if (isCopy) await rm(mediaFolder, { recursive: true });
    },
  };
}
