import { Refusal, type Upload } from '@meanwhile/contract';
import { fileTypeFromFile } from 'file-type';
import type { Queries } from '../../db/database';
import type { Context } from '../../server/context';
import { mediaLink } from './links';
import { photoTypes, storePhoto } from './photos';
import { findUpload, insertUpload, type StoredMedia } from './repository';

const kinds = [{ types: photoTypes, store: storePhoto }];

/** Stores the file at a path as what its bytes say it is, whatever its name claims. */
export async function storeUpload(ctx: Context, ownerId: string, file: string): Promise<Upload> {
  const type = await fileTypeFromFile(file);
  const kind = type && kinds.find(({ types }) => types.includes(type.mime));
  if (!kind) throw new Refusal('photo_unreadable', { field: 'file' });

  const media = await kind.store(ctx.storage, file);
  const { id } = await insertUpload(ctx.db, ownerId, media, ctx.clock.now());
  return { id, url: mediaLink(ctx, media.key) };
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
