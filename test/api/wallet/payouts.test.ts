import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { creditsOf, ledgerOf, operator, requestPayout, transactionsOf } from './steps';

const app = useServer();
const ledger = ledgerOf(app);

async function fanAndOwner(gifted = 0) {
  const [fan, owner] = await Promise.all([app.signUp(), app.signUp()]);
  await fan.buy('credits_2500');
  if (gifted) await ledger.gift(fan, owner, gifted);
  return { fan, owner };
}

test('a payout needs 1,000 earned credits, and holds them once', async () => {
  const { fan, owner } = await fanAndOwner(1428);
  await expect(requestPayout(owner)).rejects.toMatchObject({ code: 'payout_too_small' });
  await ledger.gift(fan, owner, 1);

  const clientId = randomUUID();
  const [payout, repeat] = await Promise.all([1, 2].map(() => requestPayout(owner, clientId)));
  expect(payout).toMatchObject({ credits: 1000, state: 'pending' });
  expect(repeat).toEqual(payout);
  await expect(requestPayout(owner)).rejects.toMatchObject({ code: 'payout_pending' });
  expect(await owner.call('getEarnings')).toMatchObject({ earnedCredits: 0, latestPayout: payout });
});

test.each([
  { verb: 'settle', state: 'done', kind: 'payout_settled', earnedCredits: 0 },
  { verb: 'fail', state: 'failed', kind: 'payout_failed', earnedCredits: 1400 },
])(
  '`payouts $verb` ends a payout once, and its owner is told',
  async ({ verb, state, kind, earnedCredits }) => {
    const { owner } = await fanAndOwner(2000);
    const { id } = await requestPayout(owner);
    expect(await operator(app, 'payouts list')).toContain(
      `1400 credits  @${owner.user.handle}  ${owner.address}`,
    );

    expect(await operator(app, `payouts ${verb} ${id} transfer 81`)).toContain('1400 credits');
    for (const again of ['settle', 'fail']) {
      await expect(operator(app, `payouts ${again} ${id}`)).rejects.toThrow('No pending payout');
    }
    await app.settle();

    expect(await operator(app, 'payouts list')).not.toContain(id);
    expect(await owner.call('getEarnings')).toMatchObject({
      earnedCredits,
      latestPayout: { state },
    });
    expect(await transactionsOf(owner)).toContainEqual(
      expect.objectContaining({ credits: -1400, state }),
    );
    expect((await owner.call('listNotifications')).items).toMatchObject([
      { kind, opens: { kind: 'earnings' } },
    ]);
    expect(await owner.events('wallet:changed')).toHaveLength(3);
  },
);

test('the operator’s command explains a mistake', async () => {
  await expect(operator(app, 'payouts')).rejects.toThrow('payouts settle ID [NOTE]');
  await expect(operator(app, 'payouts settle 7')).rejects.toThrow('Give the id of a payout');
  await expect(operator(app, `payouts fail ${randomUUID()}`)).rejects.toThrow('No pending payout');
});

test('a test purchase never becomes a payout, through gifts, fees or refunds', async () => {
  const { fan, owner } = await fanAndOwner();
  await fan.buy('credits_2500', 'sandbox');
  const refunded = await ledger.hold(fan, owner, 2500);
  await ledger.settle(refunded);
  await ledger.refund(refunded);
  await ledger.gift(fan, owner, 2000);
  await ledger.settle(await ledger.hold(fan, owner, 1000));

  expect(await owner.call('getEarnings')).toMatchObject({
    earnedCredits: 2100,
    payableCredits: 350,
  });
  await expect(requestPayout(owner)).rejects.toMatchObject({ code: 'payout_too_small' });
  await ledger.gift(fan, owner, 2000);
  expect(await requestPayout(owner)).toMatchObject({ credits: 1750 });
});

test('a fee refunded after its payout comes back whole, and is not paid out twice', async () => {
  const { fan, owner } = await fanAndOwner();
  const { fan: laterFan, owner: friend } = await fanAndOwner();
  const fee = await ledger.hold(fan, owner, 2000);
  await ledger.settle(fee);
  await operator(app, `payouts settle ${(await requestPayout(owner)).id}`);
  await ledger.refund(fee);
  expect(await creditsOf(fan)).toBe(2500);
  expect(await owner.call('getWallet')).toMatchObject({ earnedCredits: 0 });

  await ledger.gift(fan, friend, 2500);
  expect(await friend.call('getEarnings')).toMatchObject({ payableCredits: 350 });
  await ledger.gift(laterFan, owner, 2100);
  expect(await owner.call('getWallet')).toMatchObject({ earnedCredits: 70 });
});
