import { randomUUID } from 'node:crypto';
import type { Media } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import type { DocumentFormat } from '../documents/formats';
import { mediaLink } from './links';

/** Plain JSON that never changes, so whatever holds an upload may keep a copy. */
export interface StoredMedia extends Omit<Media, 'url' | 'thumbnailUrl'> {
  /** Its extension decides the type that the file is served as. */
  key: string;
  thumbnailKey: string | null;
  /** How a `file` is read as text. */
  format: DocumentFormat | null;
}

/** A received file, made fit to be stored. */
export interface Prepared {
  file: string;
  extension: string;
  thumbnail?: Buffer;
  facts: Pick<StoredMedia, 'kind'> & Partial<Omit<StoredMedia, 'key' | 'thumbnailKey' | 'bytes'>>;
}

export function toStoredMedia(
  { extension, thumbnail, facts }: Prepared,
  bytes: number,
): StoredMedia {
  return {
    key: `${randomUUID()}${extension}`,
    thumbnailKey: thumbnail ? `${randomUUID()}.jpg` : null,
    bytes,
    name: null,
    format: null,
    width: null,
    height: null,
    durationSec: null,
    placeholder: null,
    ...facts,
  };
}

/** Its links work for whoever has them, so present it only to those who may see it. */
export function presentMedia(ctx: Context, stored: StoredMedia): Media {
  const { kind, name, bytes, width, height, durationSec, placeholder } = stored;
  const url = mediaLink(ctx, stored.key);
  const thumbnailUrl = stored.thumbnailKey && mediaLink(ctx, stored.thumbnailKey);
  return { url, kind, name, bytes, width, height, durationSec, thumbnailUrl, placeholder };
}
