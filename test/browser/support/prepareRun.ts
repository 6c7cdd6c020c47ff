import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pageConfig } from '@meanwhile/dev/pageConfig';
import { build } from 'vite';
import { createTestDatabase } from '../../support/database';
import { cameraFile, filmScenery } from './camera';
import { serveSite } from './site';

/** A development build, so that React's warnings reach the console. */
async function buildPage(outDir: string): Promise<void> {
  process.env.NODE_ENV = 'development';
  const config = pageConfig();
  await build({
    ...config,
    logLevel: 'error',
    build: { ...config.build, outDir },
  });
}

/** Builds the page and seeds a database once. Each test then serves its own copy. */
export default async function prepareRun() {
  const seeded = await createTestDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'meanwhile-browser-'));
  const film = cameraFile(process.env.BROWSER_RUN);
  const cleanUp = () =>
    Promise.all([seeded.drop(), rm(folder, { recursive: true }), rm(film, { force: true })]);
  process.env.BROWSER_RUN_FOLDER = folder;
  process.env.BROWSER_RUN_DATABASE = seeded.url;

  const outcomes = await Promise.allSettled([
    filmScenery(film),
    buildPage(path.join(folder, 'page')),
    serveSite(seeded.url).then((site) => site.stop()),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (!failure) return cleanUp;
  await cleanUp();
  throw failure.reason;
}
