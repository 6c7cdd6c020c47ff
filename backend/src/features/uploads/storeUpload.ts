import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Refusal, type Upload } from '@meanwhile/contract';
import { day, shifted } from '../../adapters/clock';
import { setTimer } from '../../jobs/timers';
import type { Context } from '../../server/context';
import { discardJob } from './discardJob';
import { freeSpentChunks } from './freeSpentChunks';
import { requireOwnUpload } from './holding';
import { presentMedia, toStoredMedia, type Prepared } from './media';
import { prepare } from './prepare';
import { insertUpload } from './repository';
import { withScratchFile } from './scratchFile';

interface Poster {
  thumbnail: Buffer;
  placeholder: string | null;
}

const unheldLifeMs = day;

/** Copied, so that the video does not depend on the photo being kept. */
async function readPoster(ctx: Context, ownerId: string, posterId: string): Promise<Poster> {
  const field = 'posterId';
  const photo = await requireOwnUpload(ctx.db, ownerId, posterId, field);
  if (photo.kind !== 'image' || !photo.thumbnailKey) {
    throw new Refusal('photo_unreadable', { field });
  }
  const thumbnail = await buffer(await ctx.storage.read(photo.thumbnailKey));
  return { thumbnail, placeholder: photo.placeholder };
}

function withPoster(video: Prepared, { thumbnail, placeholder }: Poster): Prepared {
  return { ...video, thumbnail, facts: { ...video.facts, placeholder } };
}

async function store(ctx: Context, ownerId: string, prepared: Prepared): Promise<Upload> {
  const { file, thumbnail } = prepared;
  const media = toStoredMedia(prepared, (await stat(file)).size);
  const now = ctx.clock.now();
  // The row comes first, so that even a crash leaves no file that the sweep does not know of.
  const id = await ctx.db.transaction(async (tx) => {
    const upload = await insertUpload(tx, ownerId, media, now);
    await setTimer(tx, discardJob.kind, upload.id, shifted(now, unheldLifeMs));
    return upload.id;
  });
  try {
    const content = freeSpentChunks();
    await Promise.all([
      pipeline(createReadStream(file), content),
      ctx.storage.write(media.key, content, media.bytes),
    ]);
    if (thumbnail && media.thumbnailKey) {
      await ctx.storage.write(media.thumbnailKey, Readable.from(thumbnail), thumbnail.length);
    }
  } catch (err) {
    ctx.log.error({ err }, 'storage refused a write');
    throw new Refusal('storage_unavailable');
  }
  return { id, ...presentMedia(ctx, media) };
}

/** Stores the file at a path as what its bytes say it is, whatever its name claims. */
export async function storeUpload(
  ctx: Context,
  ownerId: string,
  file: string,
  name = '',
  posterId?: string,
): Promise<Upload> {
  const poster = posterId ? await readPoster(ctx, ownerId, posterId) : undefined;
  return withScratchFile(async (output) => {
    const prepared = await prepare(ctx, { ownerId, file, name, output });
    const isVideo = prepared.facts.kind === 'video';
    return store(ctx, ownerId, poster && isVideo ? withPoster(prepared, poster) : prepared);
  });
}
