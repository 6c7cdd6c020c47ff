import { Refusal } from '@meanwhile/contract';
import { takeTurns } from '../../isolation/turns';
import { perServer, type Context } from '../../server/context';
import { requireOwnUpload } from '../uploads/service';
import { runReader } from './runReader';

export interface DocumentText {
  /** The file's name, as it was uploaded. */
  name: string;
  text: string;
}

const field = 'uploadId';
const readersAtOnce = 2;
const turnsOf = perServer(() => takeTurns(readersAtOnce));

/** Reads someone's own upload, or refuses with the cause. It is too slow for a transaction. */
export async function readUploadText(
  ctx: Context,
  ownerId: string,
  uploadId: string,
): Promise<DocumentText> {
  const { key, name, format } = await requireOwnUpload(ctx.db, ownerId, uploadId, field);
  if (!format) throw new Refusal('file_no_text', { field });

  const text = await turnsOf(ctx)(ownerId, async () => {
    const reading = await runReader(ctx, format, await ctx.storage.read(key));
    if ('text' in reading) return reading.text;
    throw new Refusal(reading.code, { field, message: reading.message });
  });
  return { name: name ?? '', text };
}
