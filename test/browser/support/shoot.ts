import path from 'node:path';
import type { Page } from '@playwright/test';

const folder = path.join(import.meta.dirname, '../../../screens', process.env.SCREENS_WIDTH ?? '');
// The app animates from JavaScript, which a screenshot cannot fast-forward.
const settleMs = 400;

/** Gives the page the notch and the home bar of a phone. */
export async function addSafeArea(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 16 } });
}

/** Writes `screens/NAME.png` and `screens/NAME-light.png`, under `screens/WIDTH/` if one is chosen. */
export async function shoot(phone: Page, name: string): Promise<void> {
  const files = { light: `${name}-light.png`, dark: `${name}.png` };
  for (const colorScheme of ['light', 'dark'] as const) {
    await phone.emulateMedia({ colorScheme });
    await phone.waitForTimeout(settleMs);
    await phone.screenshot({ path: path.join(folder, files[colorScheme]) });
  }
}
