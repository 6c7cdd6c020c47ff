import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import type { Prepared } from './media';
import { preparePhoto } from './photos';

/** sharp has no decoder for the iPhone's format. This one gives the pixels upright. */
export async function prepareHeic(file: string, output: string): Promise<Prepared> {
  const { data, width, height } = await decode({ buffer: await readFile(file) });
  return preparePhoto(data, output, { width, height, channels: 4 });
}
