import path from 'node:path';
import type {} from '@meanwhile/dev/page/showLanguage';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const { SCREENS_LANGUAGE: language = '', SCREENS_WIDTH: width = '' } = process.env;
const folder = path.join(import.meta.dirname, '../../../screens', language, width);
// The app animates from JavaScript, which a screenshot cannot fast-forward.
const settleMs = 400;

/** Gives the page the notch and the home bar of a phone. */
export async function addSafeArea(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 16 } });
}

const showLanguage = (phone: Page, tag: string) =>
  phone.evaluate((shown) => window.showLanguage(shown), tag);

/** Writes `NAME.png` and `NAME-light.png` to `screens/`, under `LANGUAGE/` and `WIDTH/` if chosen. */
export async function shoot(phone: Page, name: string): Promise<void> {
  const files = { light: `${name}-light.png`, dark: `${name}.png` };
  if (language) await showLanguage(phone, language);
  for (const colorScheme of ['light', 'dark'] as const) {
    await phone.emulateMedia({ colorScheme });
    await phone.waitForTimeout(settleMs);
    await phone.screenshot({ path: path.join(folder, files[colorScheme]) });
    if (!width && !language) await expectAccessible(phone, files[colorScheme]);
  }
  // The specs find controls by their English names.
  if (language) await showLanguage(phone, 'en');
}
