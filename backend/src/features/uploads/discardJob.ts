import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { deleteIfUnheld } from './repository';

/** Removes an upload that nothing holds. Its row stays until storage has let go of its files. */
export function discardUpload(ctx: Context, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const media = await deleteIfUnheld(tx, id);
    if (media) await ctx.storage.remove(media.key);
    if (media?.thumbnailKey) await ctx.storage.remove(media.thumbnailKey);
  });
}

export const discardJob: Job = {
  kind: 'discard_upload',
  concurrency: () => 2,
  run: (ctx, timer) => discardUpload(ctx, timer.subjectId),
};
