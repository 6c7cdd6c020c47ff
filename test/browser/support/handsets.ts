import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { PageStorage } from './phone';

/**
 * React's development build records a call stack for every element, and a timeline, for DevTools.
 * With a debugger attached that doubles the cost of drawing. Its checks and warnings need neither.
 */
function skipDevToolsRecords(): void {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
  const noStack = new Error();
  globalThis.Error = new Proxy(Error, {
    apply: (create, _, input) =>
      input[0] === 'react-stack-top-frame' ? noStack : create(...input),
  });
}

/** In a browser profile of its own, which closes with it. */
export async function newPage(browser: Browser, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage(options);
  await page.addInitScript(skipDevToolsRecords);
  return page;
}

/** A page that is wiped and used for one phone after another, so the app is compiled only once. */
export class Handset {
  private constructor(
    readonly page: Page,
    private readonly screen = page.viewportSize(),
  ) {}

  static async create(browser: Browser, baseURL: string): Promise<Handset> {
    const page = await newPage(browser, { baseURL });
    await page.goto('/blank');
    return new Handset(page);
  }

  async restore({ origins }: PageStorage): Promise<void> {
    await this.page.evaluate(
      async (entries) => {
        for (const name of await caches.keys()) await caches.delete(name);
        localStorage.clear();
        for (const { name, value } of entries) localStorage.setItem(name, value);
      },
      origins.flatMap(({ localStorage }) => localStorage),
    );
  }

  /** Quits the app, and undoes what the test did to the page. False if that cannot be undone. */
  async reset(): Promise<boolean> {
    const { page, screen } = this;
    await page.goto('/blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    page.removeAllListeners('dialog');
    await page.context().clearPermissions();
    if (screen) await page.setViewportSize(screen);
    // Playwright cannot take back a clock that a test has set.
    const pageTime = await page.evaluate(() => Date.now());
    return Math.abs(pageTime - Date.now()) < 1000;
  }
}
