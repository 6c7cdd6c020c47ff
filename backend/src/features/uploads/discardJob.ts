import type { Job } from '../../jobs/worker';
import { deleteIfUnused } from './repository';

/** Removes a document that nothing uses. Its row stays until storage has let go of the file. */
export const discardJob: Job = {
  kind: 'discard_upload',
  concurrency: () => 2,
  run: (ctx, timer) =>
    ctx.db.transaction(async (tx) => {
      const upload = await deleteIfUnused(tx, timer.subjectId);
      if (upload) await ctx.storage.remove(upload.key);
    }),
};
