import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { Refusal } from '@meanwhile/contract';
import sharp, { type OutputInfo } from 'sharp';
import type { Storage } from '../../adapters/storage/storage';
import type { StoredMedia } from './repository';

export const photoTypes = [
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
  'image/avif',
];

const longestSide = 2048;
const thumbnailSide = 256;

// Each file is read once and then deleted, and the cache would hold it open.
sharp.cache(false);

/** sharp writes no metadata unless asked, so the place and the camera are left behind. */
async function reencode(file: string): Promise<{ data: Buffer; info: OutputInfo }> {
  try {
    // Some phones write JPEGs that are sound but raise warnings.
    return await sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .timeout({ seconds: 20 })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new Refusal('photo_unreadable', { field: 'file' });
  }
}

export async function storePhoto(storage: Storage, file: string): Promise<StoredMedia> {
  const { data, info } = await reencode(file);
  const thumbnail = await sharp(data).resize(thumbnailSide, thumbnailSide).jpeg().toBuffer();
  const key = `${randomUUID()}.jpg`;
  const thumbnailKey = `${randomUUID()}.jpg`;
  await Promise.all([
    storage.write(key, Readable.from(data)),
    storage.write(thumbnailKey, Readable.from(thumbnail)),
  ]);
  return { kind: 'image', key, thumbnailKey, width: info.width, height: info.height };
}
