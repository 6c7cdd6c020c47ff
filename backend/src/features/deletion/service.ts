import { confirmsHandle, Refusal } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { releaseAddress } from '../accounts/erasure';
import { getAccount } from '../accounts/service';
import { shutOut } from '../accounts/shutOut';
import { pauseAgent } from '../agents/erasure';
import { schedulePurge } from './purgeJob';

/** Hides the account and all that it made at once. Closing it again changes nothing. */
export function closeAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await shutOut(ctx, tx, userId, 'deleted');
    await pauseAgent(tx, userId);
    if (await releaseAddress(tx, userId, ctx.clock.now())) await schedulePurge(ctx, tx, userId);
  });
}

export async function deleteOwnAccount(ctx: Context, userId: string, typed: string): Promise<void> {
  const { handle } = await getAccount(ctx, userId);
  if (!confirmsHandle(typed, handle)) throw new Refusal('handle_mismatch', { field: 'handle' });
  await closeAccount(ctx, userId);
}
