import { sql, type Transaction } from '../../db/database';
import { cancelTimers, setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import { removePost } from '../posts/deletePost';
import { lockRoot } from '../posts/repository';
import { deleteViews } from './repository';

/** Reads hide an expired story by themselves. This erases it, unless it is a highlight. */
export const storyExpiryJob: Job = {
  kind: 'story_expiry',
  concurrency: () => 2,
  run: (ctx, { subjectId }) =>
    ctx.db.transaction(async (tx) => {
      const [story] = await Promise.all([lockRoot(tx, subjectId), deleteViews(tx, subjectId)]);
      if (story && !story.isHighlight) await removePost(ctx, tx, story);
    }),
};

export async function scheduleExpiry(
  tx: Transaction,
  storyId: string,
  expiresAt: string,
): Promise<void> {
  // A new timer, since one that is running now may already have spared the story as a highlight.
  await tx.run(cancelTimers(storyExpiryJob.kind, sql`SELECT ${storyId}::uuid`));
  await setTimer(tx, storyExpiryJob.kind, storyId, new Date(expiresAt));
}
