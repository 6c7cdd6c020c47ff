import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createTestDatabase } from '../../support/database';
import { launchApp, pageStorage, phoneStorage, type Phone, type TabName } from './phone';
import { addSafeArea } from './shoot';
import { serveSite } from './site';
import { World, type Someone } from './world';

export { shoot } from './shoot';
export { expect, type Phone, type World };

interface Fixtures {
  world: World;
  /** A page in a browser profile of its own. Anything wrong in its console fails the test. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** The app, signed in as a seeded handle or as `await world.signUp()`, or else signed out. */
  openPhone(who?: Someone, tab?: TabName): Promise<Phone>;
}

const refusedOrOffline =
  /^Failed to load resource: .*(status of (4\d\d|502)|ERR_INTERNET_DISCONNECTED)/;

function watchConsole(context: BrowserContext, serverUrl: string, problems: string[]): void {
  context.on('weberror', (failure) =>
    problems.push(failure.error().stack || failure.error().message),
  );
  context.on('console', (line) => {
    if (!['error', 'warning'].includes(line.type())) return;
    const { url } = line.location();
    const isExpected = url.startsWith(serverUrl) && refusedOrOffline.test(line.text());
    if (!isExpected) problems.push(`${line.text()} (${url})`);
  });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async world({}, use) {
    const database = await createTestDatabase(process.env.BROWSER_RUN_DATABASE);
    try {
      const site = await serveSite(database.url, { isCopy: true });
      await use(new World(site));
      await site.stop();
    } finally {
      await database.drop();
    }
  },

  async openPage({ browser, world }, use) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: world.site.pageUrl,
        storageState: pageStorage(world),
        ...options,
      });
      contexts.push(context);
      watchConsole(context, world.site.url, problems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'errors and warnings in the console').toEqual([]);
  },

  async openPhone({ openPage, world }, use, { project }) {
    await use(async (who, tab = 'Messages') => {
      const page = await openPage({ storageState: await phoneStorage(world, who, who && tab) });
      if (project.name === 'screens') await addSafeArea(page);
      return launchApp(page);
    });
  },
});
