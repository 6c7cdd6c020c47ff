import { Refusal } from '@meanwhile/contract';
import { sql, type Queries, type Transaction } from '../../db/database';
import { cancelTimers, setTimers } from '../../jobs/timers';
import type { Context } from '../../server/context';
import { discardJob } from './discardJob';
import type { StoredMedia } from './media';
import { deleteHolds, findOwnUploads, holdUploads } from './repository';

/** `field` is the input that named the upload. */
export async function requireOwnUpload(
  db: Queries,
  ownerId: string,
  uploadId: string,
  field: string,
): Promise<StoredMedia> {
  const [media] = await findOwnUploads(db, [{ ownerId, uploadId }]);
  if (!media) throw new Refusal('not_found', { field });
  return media;
}

/** Keeps someone's own uploads until `releaseUploads`, and answers with them in the order given. */
export async function attachUploads(
  tx: Transaction,
  ownerId: string,
  uploadIds: string[],
  holderId: string,
  field = 'uploadIds',
): Promise<StoredMedia[]> {
  const holds = uploadIds.map((uploadId) => ({ ownerId, uploadId, holderId }));
  const found = await findOwnUploads(tx, holds);
  if (!found.every((media) => media !== undefined)) throw new Refusal('not_found', { field });
  await holdUploads(tx, holds);
  return found;
}

/** Lets go of all that one or several holders have. What nothing else holds is discarded at once. */
export async function releaseUploads(
  ctx: Context,
  tx: Transaction,
  holderId: string | string[],
): Promise<void> {
  const uploadIds = await deleteHolds(tx, [holderId].flat());
  if (uploadIds.length === 0) return;
  const each = sql`unnest(${uploadIds}::uuid[])`;
  // New timers, since one that is running now would end without seeing this release.
  await tx.run(cancelTimers(discardJob.kind, sql`SELECT ${each}`));
  await tx.run(setTimers(discardJob.kind, sql`SELECT ${each}, ${ctx.clock.now()}::timestamptz`));
  tx.afterCommit(() => ctx.wakeWorker());
}
