import { sql, type Sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import { withdrawNotifications } from '../../notifications/notify';
import { announceActivity, type Thread } from './threadState';

/** `threads` selects `(owner_id, thread_id)` rows. */
export async function clearNeedsYou(ctx: Context, tx: Transaction, threads: Sql): Promise<void> {
  const cleared = await tx.rows<Thread>(sql`
    UPDATE agent_actions SET needs_you = false
    WHERE needs_you AND (owner_id, thread_id) IN (${threads})
    RETURNING owner_id, thread_id`);
  await Promise.all([
    announceActivity(ctx, tx, cleared),
    withdrawNotifications(
      ctx,
      tx,
      cleared.map(({ ownerId, threadId }) => ({
        userId: ownerId,
        kind: 'needs_you',
        subjectId: threadId,
      })),
    ),
  ]);
}
