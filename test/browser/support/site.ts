import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { startDevServer } from '@meanwhile/dev/server/startDevServer';
import { servePages, type PageServer } from './pageServer';

export type Site = Awaited<ReturnType<typeof serveSite>>;

// The page keeps its address from test to test, so that Chromium can keep its compiled code.
let servingPages: Promise<PageServer> | undefined;

/** The built page and a dev server, each on a free port. A process has one site at a time. */
export async function serveSite(databaseUrl: string, { isCopy = false } = {}) {
  const folder = String(process.env.BROWSER_RUN_FOLDER);
  // A test that moves the clock erases the files of expired stories, so each gets its own copy.
  const seededMedia = path.join(folder, 'media');
  const mediaFolder = isCopy ? path.join(folder, randomUUID()) : seededMedia;
  if (isCopy) await cp(seededMedia, mediaFolder, { recursive: true });

  const pages = await (servingPages ??= servePages(path.join(folder, 'page')));
  const { url, ctx, stop } = await startDevServer({
    port: 0,
    pagePort: pages.port,
    databaseUrl,
    hasRateLimits: false,
    mediaFolder,
    log: createLogger('error'),
  });
  pages.pointAt(url);

  return {
    url,
    ctx,
    pageUrl: pages.url,
    async stop() {
      await stop();
      if (isCopy) await rm(mediaFolder, { recursive: true });
    },
  };
}
