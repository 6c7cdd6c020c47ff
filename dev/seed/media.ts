import { readFile } from 'node:fs/promises';
import type { Upload } from '@meanwhile/contract';
import sharp from 'sharp';
import type { Handle } from './cast';
import type { Stage } from './stage';

export type Medium = (stage: Stage, owner: Handle) => Promise<Upload>;

/** Silent loops of 5.2 seconds. `canoe` is 960 by 540, and the others are 540 by 960. */
type ClipName = 'canoe' | 'oud' | 'oven' | 'sunrise' | 'wheel';

export function drawing(draw: () => string): Medium {
  return async (stage, owner) =>
    stage.upload(owner, await sharp(Buffer.from(draw())).jpeg({ quality: 98 }).toBuffer());
}

export function clip(name: ClipName): Medium {
  const read = (extension: string): Promise<Buffer> =>
    readFile(new URL(`clips/${name}.${extension}`, import.meta.url));
  return async (stage, owner) => {
    const poster = await stage.upload(owner, await read('jpg'));
    return stage.upload(owner, await read('mp4'), poster.id);
  };
}
