import { startSession } from '@meanwhile/backend/src/features/accounts/sessions';
import { storageKey, type PhoneSwitch } from '@meanwhile/dev/device/phoneMemory';
import { savedPreferences, savedSlot } from '@meanwhile/dev/device/savedPreferences';
import type { Permission } from '@meanwhile/mobile/src/device/permissions';
import type { TabRoutes } from '@meanwhile/mobile/src/navigation/routes';
import type { FrameLocator, Page } from '@playwright/test';
import type { Someone, World } from './world';

/** A page that holds the app alone. */
export interface Phone extends Page {
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  openLink(url: string): Promise<void>;
  showPushes(): Promise<void>;
  deny(permission: Permission): Promise<void>;
  allow(permission: Permission): Promise<void>;
}

export type TabName = keyof TabRoutes;

export const openTab = (phone: Page | FrameLocator, tab: TabName) =>
  phone.getByRole('tab', { name: tab }).click();

const name = 'test';

// Following the system lets a test change the theme without leaving the screen.
const savedState = (lastTab?: TabName) => savedPreferences({ appearance: 'system', lastTab });

/** A banner would cover controls and repeat their words, so a test that wants one asks. */
const heldPushes = [name, 'owner', 'visitor'].map((phone) => ({
  name: storageKey(phone, 'hold-push'),
  value: 'true',
}));

export type PageStorage = ReturnType<typeof pageStorage>;

export function pageStorage({ site }: World, entries: typeof heldPushes = []) {
  return {
    cookies: [],
    origins: [{ origin: site.pageUrl, localStorage: [...heldPushes, ...entries] }],
  };
}

export async function phoneStorage(world: World, who?: Someone, tab?: TabName) {
  const { ctx } = world.site;
  const localStorage = [{ name: storageKey(name, savedSlot), value: savedState(tab) }];
  if (who) {
    const { refreshToken } = await startSession(ctx, ctx.db, (await world.person(who)).id);
    localStorage.push({ name: storageKey(name, 'refreshToken'), value: refreshToken });
  }
  return pageStorage(world, localStorage);
}

export async function launchApp(page: Page): Promise<Phone> {
  const turn = (slot: PhoneSwitch | 'link', to: boolean | string) =>
    page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage'));
      },
      { key: storageKey(name, slot), value: String(to) },
    );

  await page.goto(`/phone.html?phone=${name}`);
  await page.getByRole('button').first().waitFor();
  return Object.assign(page, {
    openLink: (url: string) => turn('link', url),
    goOffline: () => turn('offline', true),
    goOnline: () => turn('offline', false),
    showPushes: () => turn('hold-push', false),
    deny: (permission: Permission) => turn(`deny-${permission}`, true),
    allow: (permission: Permission) => turn(`deny-${permission}`, false),
  });
}
