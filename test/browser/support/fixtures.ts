import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createTestDatabase } from '../../support/database';
import { watchConsole } from './console';
import { Handset, newProfile } from './handsets';
import { launchApp, pageStorage, phoneStorage, type Phone, type TabName } from './phone';
import { addSafeArea } from './shoot';
import { serveSite } from './site';
import { World, type Someone } from './world';

export { shoot } from './shoot';
export { expect, type Phone, type World };

interface Fixtures {
  world: World;
  /** Anything wrong in this page's console fails the test. */
  watchedPage(context: BrowserContext): Promise<Page>;
  /** A page in a new browser profile. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** The app, signed in as a seeded handle or as `await world.signUp()`, or else signed out. */
  openPhone(who?: Someone, tab?: TabName): Promise<Phone>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first pattern. */
export const test = base.extend<Fixtures, { spareHandsets: Handset[] }>({
  spareHandsets: [({}, use) => use([]), { scope: 'worker' }],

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

  async watchedPage({ world }, use) {
    const watches: (() => string[])[] = [];
    await use((context) => {
      watches.push(watchConsole(context, world.site.url));
      return context.newPage();
    });
    const problems = watches.flatMap((stop) => stop());
    expect(problems, 'errors and warnings in the console').toEqual([]);
  },

  async openPage({ browser, watchedPage, world }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const usual = { baseURL: world.site.pageUrl, storageState: pageStorage(world) };
      const context = await newProfile(browser, { ...usual, ...options });
      contexts.push(context);
      return watchedPage(context);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async openPhone({ browser, spareHandsets, timezoneId, watchedPage, world }, use, { project }) {
    // A profile keeps the time zone that it was made with.
    const spares = timezoneId ? [] : spareHandsets;
    const inUse: Handset[] = [];
    await use(async (who, tab = 'Messages') => {
      const handset = spares.pop() ?? (await Handset.create(browser, world.site.pageUrl));
      inUse.push(handset);
      await handset.restore(await phoneStorage(world, who, who && tab));
      const page = await watchedPage(handset.context);
      if (project.name === 'screens') await addSafeArea(page);
      return launchApp(page);
    });
    for (const handset of inUse) {
      await handset.quitApp();
      if (!timezoneId && (await handset.hasTrueClock())) spares.push(handset);
      else await handset.context.close();
    }
  },
});
