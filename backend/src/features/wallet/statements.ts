import { limits, type Earnings, type Page, type WalletTransaction } from '@meanwhile/contract';
import { z } from 'zod';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { earnedCredits, payableCredits } from './balances';
import { findLatestPayout } from './payoutRepository';
import { findBalances, findEarningsDays, findLines } from './statementRepository';

export { getWallet } from './statementRepository';

export async function listTransactions(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<WalletTransaction>> {
  const lines = await findLines(ctx.db, userId, readCursor(z.int(), cursor));
  const page = toPage(lines, limits.pageSize, (line) => line.position);
  return mapPage(page, ({ position: _position, other, ...line }) => ({
    ...line,
    other: other && presentPerson(ctx, other),
  }));
}

export async function getEarnings({ db, clock }: Context, userId: string): Promise<Earnings> {
  const [balances, days, latestPayout] = await Promise.all([
    findBalances(db, userId),
    findEarningsDays(db, userId, clock.now()),
    findLatestPayout(db, userId),
  ]);
  return {
    earnedCredits: balances ? earnedCredits(balances) : 0,
    payableCredits: balances ? payableCredits(balances) : 0,
    days: days.map(({ date, fromGifts, fromChats }) => ({ date, credits: fromGifts + fromChats })),
    fromGifts: days.reduce((sum, day) => sum + day.fromGifts, 0),
    fromChats: days.reduce((sum, day) => sum + day.fromChats, 0),
    latestPayout: latestPayout ?? null,
  };
}
