import { creditPacks, Refusal, type User } from '@meanwhile/contract';
import { beginSession, signOut } from '@meanwhile/mobile/src/features/session/sessionThunks';
import { buyPack, finishPurchases } from '@meanwhile/mobile/src/features/wallet/purchases';
import { walletApi } from '@meanwhile/mobile/src/features/wallet/walletApi';
import { expect, it, vi } from 'vitest';
import { aUser, eventually, gate, launch, signedInClient } from './client';
import { failing, LineCut } from './doubles/memoryServer';

const [pack] = creditPacks;

async function buyer() {
  const client = await signedInClient();
  const { server, device, user, state } = client;
  const receipts = new Set<string>();
  const wallet = () => ({
    userId: user.id,
    credits: receipts.size * pack.credits,
    earnedCredits: 0,
  });
  function credit({ body }: { body: { receipt: string } }) {
    receipts.add(body.receipt);
    return wallet();
  }
  server.answers.getWallet = wallet;
  server.answers.addPurchase = credit;
  const balance = () => walletApi.endpoints.getWallet.select()(state()).data?.credits;
  return { ...client, billing: device.billing, receipts, credit, balance };
}

it('finishes a purchase with the store only after the server has credited it', async () => {
  const { server, billing, dispatch, credit, balance } = await buyer();
  const verifying = gate();
  server.answers.addPurchase = (request) => verifying.opened.then(() => credit(request));

  const buying = dispatch(buyPack(pack));
  await eventually(() => server.timesCalled('addPurchase')).toBe(1);
  expect(billing.unfinished.size).toBe(1);
  verifying.open();

  expect(await buying).toEqual({ state: 'credited' });
  expect(billing.unfinished.size).toBe(0);
  expect(balance()).toBe(50);
});

it.each(['pending', 'cancelled', 'refused'] as const)(
  'sends the server nothing of a %s purchase',
  async (state) => {
    const { server, billing, dispatch } = await buyer();
    vi.spyOn(billing, 'purchaseCredits').mockResolvedValue({ state });

    expect(await dispatch(buyPack(pack))).toEqual({ state });
    expect(server.timesCalled('addPurchase')).toBe(0);
  },
);

it('tells a store that does not answer from one that refuses', async () => {
  const { billing, dispatch } = await buyer();
  vi.spyOn(billing, 'purchaseCredits').mockRejectedValue(new Error('No store'));

  expect(await dispatch(buyPack(pack))).toEqual({ state: 'storeUnreachable' });
});

it.each([
  ['unconfirmed', new LineCut()],
  ['unconfirmed', new Refusal('store_unavailable')],
  ['pending', new Refusal('purchase_pending')],
  ['rejected', new Refusal('receipt_refused')],
])(
  'keeps a purchase that is %s (%s), and offers it again on reconnecting',
  async (state, error) => {
    const { server, billing, dispatch, realtime, credit, balance } = await buyer();
    server.answers.addPurchase = failing(error);

    expect(await dispatch(buyPack(pack))).toMatchObject({ state });
    expect(billing.unfinished.size).toBe(1);

    server.answers.addPurchase = credit;
    realtime.disconnect();
    realtime.connect();
    await eventually(balance).toBe(50);
    expect(billing.unfinished.size).toBe(0);
  },
);

it('finishes at the next start a purchase that a crash cut off', async () => {
  const { server, device, billing, user, receipts, quit } = await buyer();
  await billing.purchaseCredits(pack, user.id);
  quit();

  await launch(server, device);

  await eventually(() => billing.unfinished.size).toBe(0);
  expect(receipts.size).toBe(1);
});

it('counts a purchase as credited when only finishing fails, and finishes it later', async () => {
  const { billing, dispatch, balance } = await buyer();
  vi.spyOn(billing, 'finish').mockRejectedValueOnce(new Error('No store'));

  expect(await dispatch(buyPack(pack))).toEqual({ state: 'credited' });
  expect(billing.unfinished.size).toBe(1);
  await dispatch(finishPurchases());

  expect(billing.unfinished.size).toBe(0);
  expect(balance()).toBe(50);
});

it('leaves a purchase with the store until the account that bought it is back', async () => {
  const { server, billing, dispatch, user, receipts } = await buyer();
  async function switchTo(next: User) {
    await dispatch(signOut());
    server.answers.getMe = () => next;
    await dispatch(beginSession({ ...server.issueTokens(), user: next }));
  }
  await billing.purchaseCredits(pack, user.id);

  await switchTo(aUser('theo'));
  await dispatch(finishPurchases());
  expect(server.timesCalled('addPurchase')).toBe(0);
  expect(billing.unfinished.size).toBe(1);

  await switchTo(user);
  await eventually(() => billing.unfinished.size).toBe(0);
  expect(receipts.size).toBe(1);
});

it('has no pack on sale on a phone without billing', async () => {
  const { server, device, quit } = await buyer();
  quit();
  const { dispatch } = await launch(server, Object.assign(device, { billing: undefined }));

  expect(await dispatch(walletApi.endpoints.getStorePrices.initiate()).unwrap()).toEqual({});
});
