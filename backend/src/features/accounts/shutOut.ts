import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { cancelForbiddenWaits } from '../agents/replies/endWaits';
import { lockAgents } from '../agents/replies/locks';
import { findOwnersOwing } from '../agents/replies/waitRepository';
import { endCallOf } from '../calls/ending';
import { discardShelvedFollows, restoreFollows, shelveFollows } from '../people/shelvedFollows';
import { screenRepliesOf } from '../posts/service';
import { clearBan, deleteSessionsOf, saveStatus } from './standingRepository';

/** Ends all that an account has under way: its access, its call, and every reply owed to it or by it. */
export async function shutOut(
  ctx: Context,
  tx: Transaction,
  userId: string,
  status: 'banned' | 'deleted',
  reason = '',
): Promise<void> {
  await saveStatus(tx, userId, status, reason);
  await endCallOf(ctx, tx, userId);

  const ownerIds = [userId, ...(await findOwnersOwing(tx, userId))];
  await lockAgents(tx, ownerIds, 'change');
  for (const ownerId of ownerIds) await cancelForbiddenWaits(ctx, tx, ownerId);
  const [followerIds] = await Promise.all([shelveFollows(tx, userId), screenRepliesOf(tx, userId)]);
  tx.afterCommit(() => ctx.live.tell(followerIds, 'person:gone', { userId }));

  // A ban leaves the sessions, which open nothing now, so that a phone that was off still learns why.
  if (status === 'banned')
    tx.afterCommit(() => ctx.live.tell([userId], 'account:banned', { reason }));
  else await Promise.all([deleteSessionsOf(tx, userId), discardShelvedFollows(tx, userId)]);
  tx.afterCommit(() => ctx.live.disconnect(userId));
}

/** Lifts a ban. They sign in afresh. False if they were not banned. */
export async function letBackIn(tx: Transaction, userId: string): Promise<boolean> {
  if (!(await clearBan(tx, userId))) return false;
  await Promise.all([deleteSessionsOf(tx, userId), restoreFollows(tx, userId)]);
  return true;
}
