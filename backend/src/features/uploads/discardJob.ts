import type { Job } from '../../jobs/worker';
import { deleteIfUnheld } from './repository';

/** Removes an upload that nothing holds. Its row stays until storage has let go of its files. */
export const discardJob: Job = {
  kind: 'discard_upload',
  concurrency: () => 2,
  run: (ctx, timer) =>
    ctx.db.transaction(async (tx) => {
      const media = await deleteIfUnheld(tx, timer.subjectId);
      if (media) await ctx.storage.remove(media.key);
      if (media?.thumbnailKey) await ctx.storage.remove(media.thumbnailKey);
    }),
};
