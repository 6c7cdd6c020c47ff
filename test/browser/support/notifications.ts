import { pushDelayMs } from '@meanwhile/backend/src/features/notifications/push/queue';
import { findRecipient } from '@meanwhile/backend/src/features/notifications/push/repository';
import type { TestPerson } from '../../support/person';
import { expect, type Phone, type World } from './fixtures';
import { openTab } from './phone';
import { button } from './self';

export const bell = (phone: Phone) => button(phone, /^Notifications/);
export const banner = (phone: Phone) => phone.getByRole('complementary', { name: 'Push' });

export async function openNotifications(phone: Phone): Promise<void> {
  await openTab(phone, 'Flow');
  await bell(phone).click();
}

/** Lets banners show, and waits until the server knows the phone. */
export async function awaitPushes({ site: { ctx } }: World, phone: Phone, { id }: TestPerson) {
  await phone.showPushes();
  await expect
    .poll(async () => (await findRecipient(ctx.db, id, 'messages', ctx.clock.now()))?.tokens)
    .toHaveLength(1);
}

export async function expectBanner(world: World, phone: Phone, text: string): Promise<void> {
  await world.skip(pushDelayMs);
  await expect(banner(phone)).toContainText(text);
}
