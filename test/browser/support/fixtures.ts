import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createTestDatabase } from '../../support/database';
import { watchConsole } from './console';
import { Handset, newPage } from './handsets';
import { launchApp, pageStorage, phoneStorage, type Phone, type TabName } from './phone';
import { addSafeArea } from './shoot';
import { serveSite } from './site';
import { World, type Someone } from './world';

export { shoot } from './shoot';
export { expect, type Phone, type World };

interface Fixtures {
  world: World;
  /** Anything wrong in this page's console fails the test. */
  watch(page: Page): void;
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

  async watch({ world }, use) {
    const watches: (() => string[])[] = [];
    await use((page) => watches.push(watchConsole(page.context(), world.site.url)));
    const problems = watches.flatMap((stop) => stop());
    expect(problems, 'errors and warnings in the console').toEqual([]);
  },

  async openPage({ browser, watch, world }, use) {
    const pages: Page[] = [];
    await use(async (options) => {
      const usual = { baseURL: world.site.pageUrl, storageState: pageStorage(world) };
      const page = await newPage(browser, { ...usual, ...options });
      pages.push(page);
      watch(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  async openPhone({ browser, spareHandsets, timezoneId, watch, world }, use, { project }) {
    // A profile keeps the time zone that it was made with.
    const spares = timezoneId ? undefined : spareHandsets;
    const inUse: Handset[] = [];
    await use(async (who, tab = 'Messages') => {
      const handset = spares?.pop() ?? (await Handset.create(browser, world.site.pageUrl));
      inUse.push(handset);
      watch(handset.page);
      await handset.restore(await phoneStorage(world, who, who && tab));
      if (project.name === 'screens') await addSafeArea(handset.page);
      return launchApp(handset.page);
    });
    for (const handset of inUse) {
      if (spares && (await handset.reset())) spares.push(handset);
      else await handset.page.close();
    }
  },
});
