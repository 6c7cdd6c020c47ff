import { randomUUID } from 'node:crypto';
import { hold, pay, refund, settle } from '@meanwhile/backend/src/features/wallet/ledger';
import { runOperator } from '@meanwhile/backend/src/operator/run';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

export const redeem = (buyer: TestPerson, receipt: string) =>
  buyer.call('addPurchase', { body: { receipt } });

export const creditsOf = async (person: TestPerson) => (await person.call('getWallet')).credits;

export const requestPayout = (person: TestPerson, clientId: string = randomUUID()) =>
  person.call('requestPayout', { body: { clientId } });

export const operator = (app: TestApp, line: string) =>
  runOperator(line.split(' '), { DATABASE_URL: app.ctx.settings.databaseUrl }, app.clock);

/** Every page, newest first. */
export async function transactionsOf(person: TestPerson) {
  let page = await person.call('listTransactions');
  const all = [...page.items];
  while (page.nextCursor) {
    page = await person.call('listTransactions', { query: { cursor: page.nextCursor } });
    all.push(...page.items);
  }
  return all;
}

/** The ledger as gifts and Agent Chat use it, but for any amount. */
export function ledgerOf(app: TestApp) {
  const payment = (payer: TestPerson, payee: TestPerson, credits: number) => ({
    id: randomUUID(),
    payerId: payer.id,
    payeeId: payee.id,
    credits,
  });
  return {
    gift(...parts: Parameters<typeof payment>) {
      const gift = { ...payment(...parts), giftTypeId: 'kite', targetKind: 'post' } as const;
      return app.ctx.db.transaction((tx) => pay(app.ctx, tx, gift));
    },
    async hold(...parts: Parameters<typeof payment>) {
      const fee = payment(...parts);
      await app.ctx.db.transaction((tx) => hold(app.ctx, tx, fee));
      return fee.id;
    },
    settle: (...ids: string[]) => app.ctx.db.transaction((tx) => settle(app.ctx, tx, ids)),
    refund: (...ids: string[]) => app.ctx.db.transaction((tx) => refund(app.ctx, tx, ids)),
  };
}
