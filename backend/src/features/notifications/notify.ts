import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import type { NewNotification } from './kinds';
import { queueNotificationPushes } from './push/queue';
import { markWithdrawn, upsertNotifications, type NotificationMatch } from './repository';

export type { NewNotification } from './kinds';

export function announceNotifications(
  ctx: Context,
  tx: Transaction,
  changed: { userId: string }[],
): void {
  const userIds = changed.map(({ userId }) => userId);
  tx.afterCommit(() => ctx.live.tell(userIds, 'notifications:changed', {}));
}

/** Call it in the transaction that writes the cause. It passes over oneself and anyone blocked. */
export async function notify(
  ctx: Context,
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const [news, restored] = await Promise.all([
    upsertNotifications(tx, notifications, ctx.clock.now()),
    markWithdrawn(tx, notifications, false),
  ]);
  queueNotificationPushes(ctx, tx, news);
  announceNotifications(ctx, tx, [...news, ...restored]);
}

/** Takes back what was told about these subjects: to and by anyone, unless `userId` or `actorId` says who. */
export async function withdrawNotifications(
  ctx: Context,
  tx: Transaction,
  matches: NotificationMatch[],
): Promise<void> {
  if (matches.length === 0) return;
  announceNotifications(ctx, tx, await markWithdrawn(tx, matches, true));
}
