import { sql, type Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { releaseUploads } from '../uploads/service';

/** Forgets the snapshots and excerpts of what someone made, and all reasons by or about them. Their reports still count. */
export async function purgeModeration(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const [cases] = await Promise.all([
    tx.rows<{ id: string }>(
      sql`DELETE FROM moderation_cases WHERE author_id = ${userId} RETURNING id`,
    ),
    tx.run(sql`UPDATE reports SET reason = '' WHERE reporter_id = ${userId}`),
    tx.run(
      sql`UPDATE moderation_decisions SET reason = '', excerpt = NULL WHERE subject_id = ${userId}`,
    ),
  ]);
  const caseIds = cases.map(({ id }) => id);
  await releaseUploads(ctx, tx, caseIds);
}
