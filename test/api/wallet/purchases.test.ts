import { standInReceipt } from '@meanwhile/dev/server/standInStore';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { creditsOf, redeem, transactionsOf } from './steps';

const app = useServer();

test('a receipt adds its credits once, and only for the account that bought them', async () => {
  const [buyer, other] = await Promise.all([app.signUp(), app.signUp()]);
  const receipt = standInReceipt({ userId: buyer.id, packId: 'credits_250' });
  await expect(redeem(other, receipt)).rejects.toMatchObject({ code: 'receipt_not_yours' });

  const wallets = await Promise.all([1, 2, 3].map(() => redeem(buyer, receipt)));
  expect(wallets.map((wallet) => wallet.credits)).toEqual([250, 250, 250]);
  expect(await transactionsOf(buyer)).toHaveLength(1);
  expect(await creditsOf(other)).toBe(0);
});

test.each([
  [
    'is pending',
    'purchase_pending',
    (userId: string) => standInReceipt({ userId, state: 'pending' }),
  ],
  [
    'was refused',
    'receipt_refused',
    (userId: string) => standInReceipt({ userId, state: 'refused' }),
  ],
  [
    'was altered',
    'receipt_refused',
    (userId: string) => standInReceipt({ userId }).replace('_50', '_250'),
  ],
  ['is nonsense', 'receipt_refused', () => 'nonsense\0'],
  ['is from a store that is not set up', 'store_unavailable', () => 'apple:a.b.c'],
])('a receipt that %s adds nothing, and says %s', async (_, code, receiptFor) => {
  const buyer = await app.signUp();
  await expect(redeem(buyer, receiptFor(buyer.id))).rejects.toMatchObject({ code });
  expect(await buyer.call('getWallet')).toEqual({ userId: buyer.id, credits: 0, earnedCredits: 0 });
});
