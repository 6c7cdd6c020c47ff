import path from 'node:path';
import type {} from '@meanwhile/dev/page/showLanguage';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const { SCREENS_LANGUAGE: language = '', SCREENS_WIDTH: width = '' } = process.env;
const folder = path.join(import.meta.dirname, '../../../screens', language, width);
// The app animates from JavaScript, which a screenshot cannot fast-forward.
const settleMs = 400;
const colorSchemes = ['light', 'dark'] as const;

/** Gives the page the notch and the home bar of a phone. */
export async function addSafeArea(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 16 } });
}

export const showLanguage = (phone: Page, tag: string) =>
  phone.evaluate((shown) => window.showLanguage(shown), tag);

async function showScheme(phone: Page, colorScheme: (typeof colorSchemes)[number]): Promise<void> {
  await phone.emulateMedia({ colorScheme });
  await phone.waitForTimeout(settleMs);
}

/** Writes `NAME.png` and `NAME-light.png` to `screens/`, under `LANGUAGE/` and `WIDTH/` if chosen. */
export async function shoot(phone: Page, name: string): Promise<void> {
  const files = { light: `${name}-light.png`, dark: `${name}.png` };
  if (language) await showLanguage(phone, language);
  for (const colorScheme of colorSchemes) {
    await showScheme(phone, colorScheme);
    await phone.screenshot({ path: path.join(folder, files[colorScheme]) });
  }
  // After both pictures, because axe is slow and some screens close by themselves.
  for (const colorScheme of width || language ? [] : colorSchemes) {
    await showScheme(phone, colorScheme);
    await expectAccessible(phone, files[colorScheme]);
  }
  // The specs find controls by their English names.
  if (language) await showLanguage(phone, 'en');
}
