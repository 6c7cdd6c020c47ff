import { randomUUID } from 'node:crypto';
import { appleStore } from '@meanwhile/backend/src/adapters/stores/appleStore';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { asIntermediate, asLeaf, chainUnder, issue, signWith } from './appleChain';
import { creditsOf, ledgerOf, operator, redeem, requestPayout, transactionsOf } from './steps';

const root = await issue({ isAuthority: true });
const stranger = await issue({ isAuthority: true });
const chain = await chainUnder(root);
const [leaf, intermediate] = chain;
const wrongKey = { privateKey: stranger.privateKey };

const bundleId = 'app.meanwhile';
const rootFingerprint = Buffer.from(await root.certificate.getThumbprint('SHA-256'))
  .toString('hex')
  .toUpperCase();
const app = useServer({ stores: new Map([['apple', appleStore({ bundleId, rootFingerprint })]]) });
const refused = { code: 'receipt_refused' };

const transactionOf = (buyer: TestPerson, changes = {}) => ({
  bundleId,
  environment: 'Production',
  transactionId: randomUUID(),
  productId: 'credits_50',
  quantity: 1,
  appAccountToken: buyer.id.toUpperCase(),
  ...changes,
});

const present = async (buyer: TestPerson, transaction: object, signers = chain) =>
  redeem(buyer, `apple:${await signWith(signers, transaction)}`);

async function notifyOf(
  notificationType: string,
  transaction: object,
  outer = chain,
  inner = chain,
) {
  const data = { signedTransactionInfo: await signWith(inner, transaction) };
  const signedPayload = await signWith(outer, { notificationType, data });
  return app.call('receiveAppleNotification', { body: { signedPayload } });
}

test('a transaction counts once, however often it is signed', async () => {
  const buyer = await app.signUp();
  const transaction = transactionOf(buyer, { quantity: 2 });
  await present(buyer, transaction);
  expect(await present(buyer, transaction)).toMatchObject({ credits: 100 });
  expect(await transactionsOf(buyer)).toMatchObject([
    { userId: buyer.id, externalRef: transaction.transactionId },
  ]);
});

test.each([
  ['another root', () => chainUnder(stranger)],
  ['an intermediate that the root did not sign', () => chainUnder({ ...root, ...wrongKey })],
  ['an intermediate that is no authority', () => chainUnder(root, { mark: asIntermediate.mark })],
  ['an unmarked intermediate', () => chainUnder(root, { isAuthority: true })],
  ['an unmarked leaf', () => chainUnder(root, asIntermediate, {})],
  [
    'a leaf that had expired',
    () => chainUnder(root, asIntermediate, { ...asLeaf, notAfter: new Date('2023-01-01') }),
  ],
  [
    'a leaf that the intermediate did not sign',
    async () => [await issue(asLeaf, { ...intermediate, ...wrongKey }), intermediate, root],
  ],
  ['a signature that is not the leaf’s', () => [{ ...leaf, ...wrongKey }, intermediate, root]],
  ['no root', () => [leaf, intermediate]],
])('a transaction with %s is refused', async (_, signers) => {
  const buyer = await app.signUp();
  await expect(present(buyer, transactionOf(buyer), await signers())).rejects.toMatchObject(
    refused,
  );
});

test.each([
  [{ bundleId: 'app.other' }, 'receipt_refused'],
  [{ productId: 'credits_9' }, 'receipt_refused'],
  [{ environment: 'Xcode' }, 'receipt_refused'],
  [{ revocationDate: 1 }, 'receipt_refused'],
  [{ quantity: -1 }, 'receipt_refused'],
  [{ appAccountToken: undefined }, 'receipt_not_yours'],
])('a transaction with %o says %s', async (changes, code) => {
  const buyer = await app.signUp();
  await expect(present(buyer, transactionOf(buyer, changes))).rejects.toMatchObject({ code });
});

test('a sandbox purchase can be spent, but not paid out', async () => {
  const [buyer, owner] = await Promise.all([app.signUp(), app.signUp()]);
  await present(buyer, transactionOf(buyer, { environment: 'Sandbox' }));
  await ledgerOf(app).gift(buyer, owner, 50);
  expect(await owner.call('getEarnings')).toMatchObject({ earnedCredits: 35, payableCredits: 0 });
});

test('a refund takes back what is left, once, and the operator sees where the rest went', async () => {
  const [buyer, owner] = await Promise.all([app.signUp(), app.signUp()]);
  const transaction = transactionOf(buyer, { productId: 'credits_2500' });
  await present(buyer, transaction);
  await ledgerOf(app).gift(buyer, owner, 2000);
  await notifyOf('REFUND', transaction);
  expect((await transactionsOf(buyer))[0]).toMatchObject({ credits: -500, isReversal: true });

  await present(buyer, transactionOf(buyer));
  await notifyOf('REFUND', transaction);
  expect(await creditsOf(buyer)).toBe(50);
  await requestPayout(owner);
  expect(await operator(app, 'payouts list')).toContain('2000 credits came from refunded buyers');
});

test('a receipt kept until after its refund is refused', async () => {
  const buyer = await app.signUp();
  const transaction = transactionOf(buyer);
  await notifyOf('REFUND', transaction);
  await expect(present(buyer, transaction)).rejects.toMatchObject(refused);
});

test('other news, and news that Apple did not sign, take nothing back', async () => {
  const buyer = await app.signUp();
  const transaction = transactionOf(buyer);
  const other = await chainUnder(stranger);
  await present(buyer, transaction);

  await notifyOf('CONSUMPTION_REQUEST', transaction);
  await expect(notifyOf('REFUND', transaction, other)).rejects.toMatchObject(refused);
  await expect(notifyOf('REFUND', transaction, chain, other)).rejects.toMatchObject(refused);
  expect(await creditsOf(buyer)).toBe(50);
});
