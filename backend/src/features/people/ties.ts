import { Refusal } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { cancelForbiddenWaits } from '../agents/replies/endWaits';
import { lockAgents } from '../agents/replies/locks';
import { endCallBetween } from '../calls/ending';
import { addToTimeline, dropFromTimeline } from '../feeds/sharing';
import { notify, withdrawNotifications, type NewNotification } from '../notifications/notify';
import { requireVisible } from './profiles';
import {
  deleteBlock,
  deleteCloseFriend,
  deleteFollow,
  insertBlock,
  insertCloseFriend,
  insertFollow,
  isActiveUser,
} from './tieRepository';

type Write = (tx: Transaction) => Promise<void>;

async function addTie(ctx: Context, userId: string, personId: string, write: Write): Promise<void> {
  if (userId === personId) throw new Refusal('not_yourself');
  await ctx.db.transaction(async (tx) => {
    // A block takes this lock too, so it cannot come between the check and the write.
    await lockAgents(tx, [userId], 'change');
    await requireVisible(tx, userId, personId);
    await write(tx);
  });
}

/** For a write after which these owners' Digital Selves may no longer answer someone. */
function narrowAudience(ctx: Context, ownerIds: string[], write: Write): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockAgents(tx, ownerIds, 'change');
    await write(tx);
    for (const ownerId of ownerIds) await cancelForbiddenWaits(ctx, tx, ownerId);
  });
}

function followNotification(followerId: string, followeeId: string): NewNotification {
  return { userId: followeeId, kind: 'follow', actorId: followerId, subjectId: followeeId };
}

export function follow(ctx: Context, userId: string, personId: string): Promise<void> {
  return addTie(ctx, userId, personId, async (tx) => {
    const isNew = await insertFollow(tx, userId, personId, ctx.clock.now());
    if (!isNew) return;
    await addToTimeline(ctx, tx, userId, personId);
    await notify(ctx, tx, [followNotification(userId, personId)]);
  });
}

async function endFollow(
  ctx: Context,
  tx: Transaction,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await Promise.all([
    deleteFollow(tx, followerId, followeeId),
    dropFromTimeline(ctx, tx, followerId, followeeId),
    withdrawNotifications(ctx, tx, [followNotification(followerId, followeeId)]),
  ]);
}

export function unfollow(ctx: Context, userId: string, personId: string): Promise<void> {
  return narrowAudience(ctx, [personId], (tx) => endFollow(ctx, tx, userId, personId));
}

export function addCloseFriend(ctx: Context, userId: string, personId: string): Promise<void> {
  return addTie(ctx, userId, personId, (tx) => insertCloseFriend(tx, userId, personId));
}

export function removeCloseFriend(ctx: Context, userId: string, personId: string): Promise<void> {
  return narrowAudience(ctx, [userId], (tx) => deleteCloseFriend(tx, userId, personId));
}

export async function block(ctx: Context, userId: string, personId: string): Promise<void> {
  if (userId === personId) throw new Refusal('not_yourself');
  if (!(await isActiveUser(ctx.db, personId))) throw new Refusal('not_found');
  await narrowAudience(ctx, [userId, personId], async (tx) => {
    await Promise.all([
      insertBlock(tx, userId, personId, ctx.clock.now()),
      endFollow(ctx, tx, userId, personId),
      endFollow(ctx, tx, personId, userId),
      deleteCloseFriend(tx, userId, personId),
      deleteCloseFriend(tx, personId, userId),
    ]);
  });
  ctx.live.tell([personId], 'person:gone', { userId });
  ctx.live.tell([userId], 'person:gone', { userId: personId });
  await endCallBetween(ctx, userId, personId);
}

export function unblock(ctx: Context, userId: string, personId: string): Promise<void> {
  return deleteBlock(ctx.db, userId, personId);
}
