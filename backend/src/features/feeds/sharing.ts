import type { Transaction } from '../../db/database';
import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import {
  deliverBatch,
  insertDelivery,
  insertShare,
  lockShares,
  takeDelivery,
  type Delivery,
} from './timelineRepository';

export { dropFromTimeline, endShares, unshare } from './timelineRepository';

/** Writes the first batch now, and leaves any more to a timer. */
async function deliver(ctx: Context, tx: Transaction, delivery: Delivery): Promise<void> {
  const rest = await deliverBatch(tx, delivery);
  if (!rest) return;
  const { id } = await insertDelivery(tx, rest);
  await setTimer(tx, timelineJob.kind, id, ctx.clock.now());
  tx.afterCommit(() => ctx.wakeWorker());
}

export const timelineJob: Job = {
  kind: 'timeline_delivery',
  concurrency: () => 2,
  run: (ctx, timer) =>
    ctx.db.transaction(async (tx) => {
      const taken = await takeDelivery(tx, timer.subjectId);
      if (taken) await deliver(ctx, tx, taken.delivery);
    }),
};

/** Puts a post on the profile of its author or a reposter, and in their followers' timelines. */
export async function share(
  ctx: Context,
  tx: Transaction,
  sharerId: string,
  postId: string,
): Promise<void> {
  await Promise.all([
    lockShares(tx, sharerId, 'add'),
    insertShare(tx, sharerId, postId, ctx.clock.now()),
  ]);
  await deliver(ctx, tx, { sharerId, postId });
}

/** Call it in the transaction that writes a follow. */
export async function addToTimeline(
  ctx: Context,
  tx: Transaction,
  readerId: string,
  sharerId: string,
): Promise<void> {
  await lockShares(tx, sharerId, 'read');
  await deliver(ctx, tx, { sharerId, readerId });
}
