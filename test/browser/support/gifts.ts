import type { Locator } from '@playwright/test';
import type { Phone } from './phone';
import { button } from './self';

export const giftPill = (within: Phone | Locator) => button(within, /^Send a gift/);
export const giftChoice = (phone: Phone, name: string) => phone.getByRole('radio', { name });
export const sendButton = (phone: Phone) => button(phone, /^Send for/);
export const celebration = (phone: Phone, name: string) => phone.getByRole('status', { name });

export async function sendGift(phone: Phone, name: string): Promise<void> {
  await giftChoice(phone, name).click();
  await sendButton(phone).click();
}
