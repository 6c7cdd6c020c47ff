import { second, shifted } from '../../../adapters/clock';
import { sql, type Transaction } from '../../../db/database';
import { setTimers } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import type { Delivery } from '../../messages/append';
import { fromTokensOf } from './repository';

export const notificationPushKind = 'push_notification';
export const messagePushKind = 'push_message';

/** Long enough for a burst to go on, for an open chat to mark it read, and for a slip to be undone. */
export const pushDelayMs = 3 * second;

interface Subject {
  id: string;
  userId: string;
}

/** One statement, which writes nothing for someone who has no phone to push to. */
function queue(ctx: Context, tx: Transaction, kind: string, subjects: Subject[]): void {
  if (!ctx.push || subjects.length === 0) return;
  const dueAt = shifted(ctx.clock.now(), pushDelayMs);
  const reachable = sql`
    SELECT news.id, ${dueAt}::timestamptz FROM unnest(
      ${subjects.map((subject) => subject.id)}::uuid[],
      ${subjects.map((subject) => subject.userId)}::uuid[]
    ) AS news (id, user_id)
    WHERE (SELECT true ${fromTokensOf(sql`news.user_id`)} LIMIT 1)`;
  tx.enqueue(setTimers(kind, reachable));
}

export function queueNotificationPushes(
  ctx: Context,
  tx: Transaction,
  notifications: Subject[],
): void {
  queue(ctx, tx, notificationPushKind, notifications);
}

export function queueMessagePushes(ctx: Context, tx: Transaction, deliveries: Delivery[]): void {
  const lastOfEachBurst = new Map(
    deliveries.map(({ message, recipientId }) => [
      message.conversationId + recipientId,
      { id: message.id, userId: recipientId },
    ]),
  );
  queue(ctx, tx, messagePushKind, [...lastOfEachBurst.values()]);
}
