import { Refusal } from '@meanwhile/contract';
import pLimit, { type LimitFunction } from 'p-limit';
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

const queuesOf = perServer(() => ({
  shared: pLimit(readersAtOnce),
  personal: new Map<string, { queue: LimitFunction; files: number }>(),
}));

/** Each person's files go one at a time, so that nobody can occupy every reader. */
async function inTurn(ctx: Context, ownerId: string, read: () => Promise<string>): Promise<string> {
  const { shared, personal } = queuesOf(ctx);
  const own = personal.get(ownerId) ?? { queue: pLimit(1), files: 0 };
  personal.set(ownerId, own);
  own.files++;
  try {
    return await own.queue(() => shared(read));
  } finally {
    if (--own.files === 0) personal.delete(ownerId);
  }
}

/** Reads someone's own upload, or refuses with the cause. It is too slow for a transaction. */
export async function readUploadText(
  ctx: Context,
  ownerId: string,
  uploadId: string,
): Promise<DocumentText> {
  const { key, name, format } = await requireOwnUpload(ctx.db, ownerId, uploadId, field);
  if (!format) throw new Refusal('file_no_text', { field });

  const text = await inTurn(ctx, ownerId, async () => {
    const reading = await runReader(format, await ctx.storage.read(key));
    if ('text' in reading) return reading.text;
    throw new Refusal(reading.code, { field, message: reading.message });
  });
  return { name: name ?? '', text };
}
