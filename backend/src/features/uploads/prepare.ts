import { Refusal } from '@meanwhile/contract';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../../server/context';
import { detectFormat } from '../documents/formats';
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

export async function prepare(_ctx: Context, { file, name, output }: Received): Promise<Prepared> {
  const type = await fileTypeFromFile(file).catch(() => {
    throw new Refusal('file_damaged', { field: 'file' });
  });
  const format = await detectFormat(file, name, type?.ext);
  if (format) return prepareDocument(file, name, format);
  if (type && photoTypes.includes(type.mime)) return preparePhoto(file, output);

  const isPicture = type?.mime.startsWith('image/');
  throw new Refusal(isPicture ? 'photo_unreadable' : 'file_format_unknown', { field: 'file' });
}
