import { button } from './chat';
import { expect, type Phone } from './fixtures';

export const heading = (phone: Phone, name: string) =>
  phone.getByRole('heading', { name, exact: true });
export const shown = (phone: Phone, text: string | RegExp) =>
  phone.getByText(text).filter({ visible: true });
export const count = (phone: Phone, name: RegExp) => phone.getByRole('button', { name });
export const talkCard = (phone: Phone) =>
  phone.getByRole('button', { name: /^Talk to my Digital Self/ });

export const openOwnProfile = (phone: Phone) => phone.getByRole('tab', { name: 'Profile' }).click();

export async function openProfile(phone: Phone, name: string): Promise<void> {
  await button(phone, `Open ${name}’s profile`).first().click();
  await expect(heading(phone, name)).toBeVisible();
}
