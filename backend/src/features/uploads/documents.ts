import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { storable } from '@meanwhile/contract';
import type { Storage } from '../../adapters/storage/storage';
import type { DocumentFormat } from '../documents/formats';
import type { StoredMedia } from './repository';

/** Whatever its format, a document is served as a download of plain bytes, never as a page. */
export const downloadExtension = '.bin';
const longestName = 255;

export async function storeDocument(
  storage: Storage,
  file: string,
  givenName: string,
  format: DocumentFormat,
): Promise<StoredMedia> {
  const key = `${randomUUID()}${downloadExtension}`;
  const name = storable(givenName.normalize().replace(/\s+/g, ' ').slice(0, longestName)).trim();
  await storage.write(key, createReadStream(file));
  return { kind: 'document', key, name, format, thumbnailKey: null, width: null, height: null };
}
