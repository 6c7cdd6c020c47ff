import { day, hour } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { creditsOf, ledgerOf, transactionsOf } from './steps';

const app = useServer();
const ledger = ledgerOf(app);

async function visitorAndOwner(timeZone = 'UTC') {
  const [visitor, owner] = await Promise.all([app.signUp(), app.signUp({ timeZone })]);
  await visitor.buy();
  return { visitor, owner };
}

test('ten fees of 1 credit earn 7, and nothing until they are settled', async () => {
  const { visitor, owner } = await visitorAndOwner();
  const fees = await Promise.all(Array.from({ length: 10 }, () => ledger.hold(visitor, owner, 1)));
  expect(await creditsOf(visitor)).toBe(40);
  expect((await transactionsOf(visitor))[0]).toMatchObject({ credits: -1, state: 'pending' });
  expect(await owner.call('getWallet')).toMatchObject({ earnedCredits: 0 });

  await Promise.all([...fees, ...fees].map((fee) => ledger.settle(fee)));
  expect(await owner.call('getWallet')).toEqual({ userId: owner.id, credits: 0, earnedCredits: 7 });
  expect(await owner.events('wallet:changed')).toHaveLength(10);
});

test.each(['held', 'settled'])('a %s fee is refunded once, and stays refunded', async (state) => {
  const { visitor, owner } = await visitorAndOwner();
  const fee = await ledger.hold(visitor, owner, 10);
  if (state === 'settled') await ledger.settle(fee);
  await Promise.all([ledger.refund(fee), ledger.refund(fee)]);
  await ledger.settle(fee);

  expect(await creditsOf(visitor)).toBe(50);
  expect(await owner.call('getEarnings')).toMatchObject({ earnedCredits: 0, fromChats: 0 });
  expect(await transactionsOf(visitor)).toMatchObject([
    { kind: 'agent_fee', credits: 10, state: 'done', isReversal: true, other: { id: owner.id } },
    { kind: 'agent_fee', credits: -10, state: 'failed', isReversal: false },
    { kind: 'purchase', credits: 50, state: 'done', itemId: 'credits_50', other: null },
  ]);
});

test('payments made at once cannot spend the same credits', async () => {
  const { visitor, owner } = await visitorAndOwner();
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => ledger.gift(visitor, owner, 20)));
  const refused = { reason: { status: 402, code: 'top_up_needed' } };
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refused, refused]);
  expect(await creditsOf(visitor)).toBe(10);
});

test('two people pay each other at once without a deadlock', async () => {
  const { visitor, owner } = await visitorAndOwner();
  await owner.buy();
  const bothWays = () => [ledger.gift(visitor, owner, 2), ledger.gift(owner, visitor, 2)];
  await Promise.all(Array.from({ length: 15 }, bothWays).flat());

  expect(await owner.call('getWallet')).toMatchObject({ credits: 20, earnedCredits: 21 });
  expect(await transactionsOf(owner)).toHaveLength(31);
  expect(app.log.lines.filter(({ msg }) => msg.includes('deadlock'))).toEqual([]);
});

test('a line names the gift and its sender, but nobody across a block', async () => {
  const { visitor, owner } = await visitorAndOwner();
  await ledger.gift(visitor, owner, 10);
  const line = { kind: 'gift_received', credits: 7, itemId: 'kite', targetKind: 'post' };
  expect(await transactionsOf(owner)).toMatchObject([{ ...line, other: { id: visitor.id } }]);

  await visitor.call('block', { params: { id: owner.id } });
  expect(await transactionsOf(owner)).toMatchObject([{ ...line, other: null }]);
});

test('the database refuses a balance below zero, and any change to the ledger', async () => {
  await visitorAndOwner();
  const { db } = app.ctx;
  await expect(db.run(sql`UPDATE wallets SET credits = -1`)).rejects.toThrow('check constraint');
  await expect(db.run(sql`UPDATE ledger SET credits = 1`)).rejects.toThrow('append-only');
  await expect(db.run(sql`DELETE FROM ledger`)).rejects.toThrow('append-only');
});

test('earnings cover 30 days, which turn at the owner’s midnight', async () => {
  app.clock.set(new Date('2040-03-01T14:30:00Z'));
  const { visitor, owner } = await visitorAndOwner('Asia/Tokyo');
  await ledger.gift(visitor, owner, 10);
  await app.advance(hour);
  await ledger.settle(await ledger.hold(visitor, owner, 20));

  const { days, ...totals } = await owner.call('getEarnings');
  expect(totals).toMatchObject({ fromGifts: 7, fromChats: 14, latestPayout: null });
  expect(days.slice(27)).toEqual([
    { date: '2040-02-29', credits: 0 },
    { date: '2040-03-01', credits: 7 },
    { date: '2040-03-02', credits: 14 },
  ]);

  await app.advance(29 * day);
  expect(await owner.call('getEarnings')).toMatchObject({
    earnedCredits: 21,
    fromGifts: 0,
    fromChats: 14,
  });
});
