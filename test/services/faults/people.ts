import { randomUUID } from 'node:crypto';
import { systemClock } from '@meanwhile/backend/src/adapters/clock';
import { openBooks } from '@meanwhile/backend/src/features/wallet/books';
import { walletApi } from '@meanwhile/mobile/src/features/wallet/walletApi';
import { phoneOf } from '../../api/offline/phones';
import { activeAgent } from '../../support/activeAgent';
import { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';
import type { Site } from './site';

export const startingCredits = 1000;
export const price = 3;

export type Member = Awaited<ReturnType<typeof join>>;
export type Visit = Awaited<ReturnType<typeof gather>>[number];

/** `phone` is the app. `person` has no socket, and only asks the server what is so. */
async function join({ accounts, db }: Site, url: string) {
  const ctx = { db, clock: systemClock };
  const person = new TestPerson(url, await accounts.create());
  await db.transaction(async (tx) => {
    const books = await openBooks(ctx, tx, [person.id]);
    const purchase = { userId: person.id, kind: 'purchase', causeId: randomUUID() } as const;
    await books.enter(purchase, { credits: startingCredits });
  });
  const phone = await phoneOf({ url, ctx } as TestApp, person);
  await phone.dispatch(walletApi.endpoints.getWallet.initiate());
  return { person, phone };
}

/** A visitor on each server, who has a friend and a Digital Self's owner on the other. */
export function gather(site: Site) {
  return Promise.all(
    site.urls.map(async (near, index) => {
      const far = site.urls[1 - index];
      const [visitor, friend, owner] = await Promise.all(
        [near, far, far].map((url) => join(site, url)),
      );
      const agent = await owner.person.setAgent({ ...activeAgent, pricePerMessageCredits: price });
      const [friendChat, ownerChat] = await Promise.all(
        [friend, owner].map(async (peer) => {
          const chat = await visitor.person.open(peer.person);
          await Promise.all([visitor.phone.open(chat), peer.phone.open(chat)]);
          return chat;
        }),
      );
      return { visitor, friend, owner, agent, friendChat, ownerChat };
    }),
  );
}
