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

export { endShares, unshare } from './timelineRepository';

/** A request writes enough for two pages, so that a long history or a large audience cannot slow it. */
const rowsInRequest = 50;
export const rowsAtOnce = 500;

/** Writes one batch now, and leaves any more to a timer. */
async function deliver(
  ctx: Context,
  tx: Transaction,
  delivery: Delivery,
  size = rowsInRequest,
): Promise<void> {
  const rest = await deliverBatch(tx, delivery, size);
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
      if (!taken) return;
      const { delivery } = taken;
      if ('formerReaderId' in delivery) await lockShares(tx, delivery.sharerId, 'change');
      await deliver(ctx, tx, delivery, rowsAtOnce);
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
    lockShares(tx, sharerId, 'change'),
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

/** Call it once the follow is deleted. Reads would pass over these rows anyway: this spares them the work. */
export function dropFromTimeline(
  ctx: Context,
  tx: Transaction,
  formerReaderId: string,
  sharerId: string,
): Promise<void> {
  return deliver(ctx, tx, { sharerId, formerReaderId });
}
