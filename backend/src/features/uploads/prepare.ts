import { Refusal } from '@meanwhile/contract';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../../server/context';
import { detectFormat } from '../documents/formats';
import { convert } from './convert';
import { prepareDocument } from './documents';
import type { Prepared } from './media';
import { photoTypes, preparePhoto } from './photos';

interface Received {
  ownerId: string;
  file: string;
  name: string;
  /** Where a rewritten copy may go. */
  output: string;
}

export async function prepare(
  ctx: Context,
  { ownerId, file, name, output }: Received,
): Promise<Prepared> {
  const type = await fileTypeFromFile(file).catch(() => {
    throw new Refusal('file_damaged', { field: 'file' });
  });
  const format = await detectFormat(file, name, type?.ext);
  if (format) return prepareDocument(file, name, format);

  const mime = type?.mime ?? '';
  if (photoTypes.includes(mime)) return preparePhoto(file, output);
  if (/^image\/hei[cf]/.test(mime)) return convert(ctx, ownerId, { kind: 'heic', file, output });
  if (/^(video|audio)\//.test(mime)) {
    return convert(ctx, ownerId, { kind: 'recording', file, output });
  }

  const isPicture = mime.startsWith('image/');
  throw new Refusal(isPicture ? 'photo_unreadable' : 'file_format_unknown', { field: 'file' });
}
