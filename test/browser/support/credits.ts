import { randomUUID } from 'node:crypto';
import { endPayout, type PayoutOutcome } from '@meanwhile/backend/src/features/wallet/payouts';
import { standInReceipt } from '@meanwhile/dev/server/standInStore';
import type { TestPerson } from '../../support/person';
import type { Phone, World } from './fixtures';
import type { Someone } from './world';

export const packButton = (phone: Phone, credits: string) =>
  phone.getByRole('button', { name: `Buy ${credits} credits for` });

export const storeButton = (phone: Phone, name: string) =>
  phone.getByRole('dialog', { name: 'Test store' }).getByRole('button', { name, exact: true });

export async function buyCredits(phone: Phone, credits: string, choice = 'Buy') {
  await packButton(phone, credits).click();
  await storeButton(phone, choice).click();
}

/** Posts as `author`, and returns a function that sends the post a gift. */
export async function postForGifts(world: World, author: TestPerson) {
  const post = await author.call('createPost', {
    body: { clientId: randomUUID(), type: 'post', text: 'First firing!', audience: 'public' },
  });
  return async (from: Someone, giftTypeId: string) => {
    const sender = await world.person(from);
    const receipt = standInReceipt({ userId: sender.id, packId: 'credits_1000' });
    await sender.call('addPurchase', { body: { receipt } });
    await sender.call('sendGift', {
      body: { clientId: randomUUID(), giftTypeId, targetKind: 'post', targetId: post.id },
    });
  };
}

export async function endLatestPayout(world: World, owner: TestPerson, outcome: PayoutOutcome) {
  const { latestPayout } = await owner.call('getEarnings', {});
  await endPayout(world.site.ctx, latestPayout?.id ?? '', outcome);
  await world.skip(1);
}
