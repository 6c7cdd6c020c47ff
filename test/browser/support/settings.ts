import { button } from './chat';
import type { Phone, World } from './fixtures';
import { openTab } from './phone';

export const toggle = (phone: Phone, name: string | RegExp) => phone.getByRole('switch', { name });
export const goBack = (phone: Phone) => button(phone, 'Back').click();

export async function openSettings(phone: Phone): Promise<void> {
  await openTab(phone, 'Profile');
  await button(phone, 'Settings').click();
}

export function nameOperator(world: World): void {
  Object.assign(world.site.ctx.settings, {
    contactEmail: 'help@example.com',
    privacyUrl: `${world.site.url}/privacy`,
  });
}
