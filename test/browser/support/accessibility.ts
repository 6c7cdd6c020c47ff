import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, on anything that axe finds serious or critical. */
export async function expectAccessible(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The usual mode opens a second page for each check, which takes the focus from the app.
    .setLegacyMode()
    // react-native-web takes the role from a sheet that another covers, and leaves its attributes.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(findings, `axe on ${name}`).toEqual([]);
}
