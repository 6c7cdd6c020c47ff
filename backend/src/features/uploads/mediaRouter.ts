import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@meanwhile/contract';
import { Router, type Request } from 'express';
import type { ByteRange } from '../../adapters/storage/storage';
import type { Context } from '../../server/context';
import { downloadExtension } from './documents';
import { secondsLeft } from './links';

/** HTTP lets a server answer a malformed range, or several, with the whole file. */
function wantedRange(request: Request, size: number): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  const isSingle = typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1;
  return isSingle ? ranges[0] : undefined;
}

/** Phones hang up whenever someone scrolls past a picture or seeks in a video. */
function allowHangUp(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function mediaRouter(ctx: Context): Router {
  return Router().get('/:key', async (request, response) => {
    const { key } = request.params;
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    const maxAge = secondsLeft(ctx, key, request.query);
    const size = maxAge > 0 ? await ctx.storage.size(key) : undefined;
    if (size === undefined) throw new Refusal('not_found');

    const range = wantedRange(request, size);
    if (range === 'unsatisfiable') {
      response.status(416).set('Content-Range', `bytes */${size}`).end();
      return;
    }

    const content = request.method === 'HEAD' ? [] : await ctx.storage.read(key, range);
    response.type(path.extname(key)).set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': `private, max-age=${maxAge}, immutable`,
      'Content-Length': range ? range.end - range.start + 1 : size,
    });
    if (key.endsWith(downloadExtension)) response.attachment();
    if (range)
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
    await pipeline(content, response).catch(allowHangUp);
  });
}
