import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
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

export async function newProfile(browser: Browser, options: BrowserContextOptions) {
  const context = await browser.newContext(options);
  await context.addInitScript(skipDevToolsRecords);
  return context;
}

/** A browser profile that is wiped for each phone. Its blank page keeps the compiled app alive. */
export class Handset {
  private constructor(
    readonly context: BrowserContext,
    private readonly blank: Page,
  ) {}

  static async create(browser: Browser, baseURL: string): Promise<Handset> {
    const context = await newProfile(browser, { baseURL });
    const blank = await context.newPage();
    await blank.goto('/blank');
    return new Handset(context, blank);
  }

  async restore({ origins }: PageStorage): Promise<void> {
    await this.context.clearPermissions();
    await this.blank.evaluate(
      async (entries) => {
        for (const name of await caches.keys()) await caches.delete(name);
        localStorage.clear();
        for (const { name, value } of entries) localStorage.setItem(name, value);
      },
      origins.flatMap(({ localStorage }) => localStorage),
    );
  }

  async quitApp(): Promise<void> {
    const pages = this.context.pages().filter((page) => page !== this.blank);
    await Promise.all(pages.map((page) => page.close()));
  }

  /** Playwright cannot take back a clock that a test has set. */
  hasTrueClock(): Promise<boolean> {
    return this.blank.evaluate(() => String(Date).includes('[native code]'));
  }
}
