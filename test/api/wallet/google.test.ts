import { randomUUID } from 'node:crypto';
import { hour, minute, systemClock } from '@meanwhile/backend/src/adapters/clock';
import { googleStore } from '@meanwhile/backend/src/adapters/stores/googleStore';
import { afterAll, expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { startPlayServer } from './playServer';
import { creditsOf, ledgerOf, redeem } from './steps';

const play = await startPlayServer();
afterAll(play.stop);
const app = useServer({ stores: new Map([['google', googleStore(play.settings, systemClock)]]) });

function sellTo(buyer: TestPerson, changes = {}) {
  const token = `abc.${randomUUID()}`;
  const purchase = {
    purchaseState: 0,
    consumptionState: 0,
    obfuscatedExternalAccountId: buyer.id,
    ...changes,
  };
  play.purchases.set(token, purchase);
  return { token, purchase, receipt: `google:credits_50:${token}` };
}

test('a pending purchase is credited once it is paid, and then consumed', async () => {
  const buyer = await app.signUp();
  const { receipt, purchase } = sellTo(buyer, { purchaseState: 2, quantity: 3 });
  await expect(redeem(buyer, receipt)).rejects.toMatchObject({ code: 'purchase_pending' });
  expect(await creditsOf(buyer)).toBe(0);

  purchase.purchaseState = 0;
  await redeem(buyer, receipt);
  await app.settle();
  expect(purchase.consumptionState).toBe(1);
  expect(await redeem(buyer, receipt)).toMatchObject({ credits: 150 });
  expect(play.accessTokens).toHaveLength(1);
});

test.each([
  [{ purchaseState: 1 }, 'receipt_refused'],
  [{ productId: 'something_else' }, 'receipt_refused'],
  [{ obfuscatedExternalAccountId: undefined }, 'receipt_not_yours'],
])('a purchase with %o says %s', async (changes, code) => {
  const buyer = await app.signUp();
  await expect(redeem(buyer, sellTo(buyer, changes).receipt)).rejects.toMatchObject({ code });
});

test('an unknown token is refused, and so is another spelling of a known one', async () => {
  const buyer = await app.signUp();
  const { token } = sellTo(buyer);
  for (const given of ['unknown', '', '..', `${token}?`, `${token}#`, `./${token}`]) {
    await expect(redeem(buyer, `google:credits_50:${given}`)).rejects.toMatchObject({
      code: 'receipt_refused',
    });
  }
});

test('a tester’s purchase can be spent, but not paid out', async () => {
  const [buyer, owner] = await Promise.all([app.signUp(), app.signUp()]);
  await redeem(buyer, sellTo(buyer, { purchaseType: 0 }).receipt);
  await ledgerOf(app).gift(buyer, owner, 50);
  await app.settle();
  expect(await owner.call('getEarnings')).toMatchObject({ earnedCredits: 35, payableCredits: 0 });
});

test('a receipt stays good through an outage and a withdrawn access token', async () => {
  const buyer = await app.signUp();
  const { receipt } = sellTo(buyer);
  app.log.expectError('receipt not checked');
  for (const trouble of [{ failing: 'GET' }, { failing: '', accessTokens: [] }]) {
    Object.assign(play, trouble);
    await expect(redeem(buyer, receipt)).rejects.toMatchObject({ code: 'store_unavailable' });
  }
  expect(await redeem(buyer, receipt)).toMatchObject({ credits: 50 });
  await app.settle();
});

test('consuming is tried again, after a restart too', async () => {
  const buyer = await app.signUp();
  const { receipt, purchase, token } = sellTo(buyer);
  app.log.expectError('purchase not consumed');
  play.failing = 'POST';
  await redeem(buyer, receipt);
  await app.settle();
  expect(purchase.consumptionState).toBe(0);

  play.failing = '';
  await app.restart();
  await app.advance(5 * minute);
  expect(purchase.consumptionState).toBe(1);
  expect(JSON.stringify(app.log.lines)).not.toContain(token);
});

test('voided purchases are taken back within the hour, once', async () => {
  const buyer = await app.signUp();
  const sales = [1, 2, 3].map(() => sellTo(buyer));
  for (const { receipt } of sales) await redeem(buyer, receipt);
  play.voided.push(sales[0].token, sales[1].token);

  await app.advance(hour);
  expect(await creditsOf(buyer)).toBe(50);
  await app.advance(hour);
  expect(await creditsOf(buyer)).toBe(50);
});
