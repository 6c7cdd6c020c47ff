import { Refusal, type Upload } from '@meanwhile/contract';
import { fileTypeFromFile } from 'file-type';
import { day, shifted } from '../../adapters/clock';
import type { Storage } from '../../adapters/storage/storage';
import { sql, type Queries, type Transaction } from '../../db/database';
import { cancelTimers, setTimer } from '../../jobs/timers';
import type { Context } from '../../server/context';
import { detectFormat } from '../documents/formats';
import { discardJob } from './discardJob';
import { storeDocument } from './documents';
import { mediaLink } from './links';
import { photoTypes, storePhoto } from './photos';
import { changeUses, findUpload, insertUpload, type StoredMedia } from './repository';

const unusedDocumentLifeMs = day;

async function store(storage: Storage, file: string, name: string): Promise<StoredMedia> {
  const type = await fileTypeFromFile(file).catch(() => {
    throw new Refusal('file_damaged', { field: 'file' });
  });
  const format = await detectFormat(file, name, type?.ext);
  if (format) return storeDocument(storage, file, name, format);
  if (type && photoTypes.includes(type.mime)) return storePhoto(storage, file);

  const isPicture = type?.mime.startsWith('image/');
  throw new Refusal(isPicture ? 'photo_unreadable' : 'file_format_unknown', { field: 'file' });
}

/** Stores the file at a path as what its bytes say it is, whatever its name claims. */
export async function storeUpload(
  ctx: Context,
  ownerId: string,
  file: string,
  name = '',
): Promise<Upload> {
  const media = await store(ctx.storage, file, name);
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const { id } = await insertUpload(tx, ownerId, media, now);
    if (media.kind === 'document') {
      await setTimer(tx, discardJob.kind, id, shifted(now, unusedDocumentLifeMs));
    }
    return { id, url: mediaLink(ctx, media.key) };
  });
}

/** The one way to attach an upload. `field` is the input that named it. */
export async function requireOwnUpload(
  db: Queries,
  ownerId: string,
  uploadId: string,
  field: string,
): Promise<StoredMedia> {
  const upload = await findUpload(db, ownerId, uploadId);
  if (!upload) throw new Refusal('not_found', { field });
  return upload;
}

/** Keeps a document in storage until a matching `releaseDocument`. */
export async function holdDocument(tx: Transaction, uploadId: string): Promise<void> {
  if (!(await changeUses(tx, uploadId, 1))) throw new Refusal('not_found', { field: 'uploadId' });
}

export async function releaseDocument(
  ctx: Context,
  tx: Transaction,
  uploadId: string,
): Promise<void> {
  await changeUses(tx, uploadId, -1);
  // A new timer, since one that is running now would end without seeing this release.
  await tx.run(cancelTimers(discardJob.kind, sql`SELECT ${uploadId}::uuid`));
  await setTimer(tx, discardJob.kind, uploadId, ctx.clock.now());
  tx.afterCommit(() => ctx.wakeWorker());
}
