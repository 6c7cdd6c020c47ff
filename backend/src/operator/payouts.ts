import { id, limits } from '@meanwhile/contract';
import { ageAt } from '../features/accounts/age';
import {
  endPayout,
  listPendingPayouts,
  type PayoutOutcome,
  type PendingPayout,
} from '../features/wallet/payouts';
import { CommandError, type Command, type OperatorContext } from './command';

function describe(payout: PendingPayout, now: Date): string {
  const { credits, createdAt, handle, address, status, fromRefundedBuyers } = payout;
  return [
    payout.id,
    createdAt,
    `${credits} credits`,
    `@${handle}`,
    address,
    status !== 'active' && `[account ${status}]`,
    ageAt(now, payout) < limits.adultAge && `[under ${limits.adultAge}]`,
    fromRefundedBuyers > 0 && `[${fromRefundedBuyers} credits came from refunded buyers]`,
  ]
    .filter(Boolean)
    .join('  ');
}

async function list({ db, clock }: OperatorContext): Promise<string> {
  const lines = (await listPendingPayouts(db)).map((payout) => describe(payout, clock.now()));
  return lines.join('\n') || 'No payout is waiting.';
}

function ending(state: PayoutOutcome, report: (credits: number) => string): Command['run'] {
  return async (ctx, [given, ...note]) => {
    const payoutId = id.safeParse(given).data;
    if (!payoutId) throw new CommandError('Give the id of a payout, as `payouts list` shows it.');
    const payout = await endPayout(ctx, payoutId, state, note.join(' ') || undefined);
    if (!payout) throw new CommandError('No pending payout has that id. Nothing was changed.');
    return report(payout.credits);
  };
}

export const payoutCommands: Command[] = [
  {
    name: 'payouts list',
    summary: 'Shows the payouts that are waiting, oldest first.',
    run: list,
  },
  {
    name: 'payouts settle',
    takes: 'ID [NOTE]',
    summary: 'Records that you have sent the money.',
    run: ending('done', (credits) => `Settled the payout of ${credits} credits.`),
  },
  {
    name: 'payouts fail',
    takes: 'ID [NOTE]',
    summary: 'Gives the credits back.',
    run: ending('failed', (credits) => `Failed the payout, and gave back ${credits} credits.`),
  },
];
