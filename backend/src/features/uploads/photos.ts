import { writeFile } from 'node:fs/promises';
import { Refusal } from '@meanwhile/contract';
import sharp, { type OutputInfo, type Sharp, type SharpOptions } from 'sharp';
import type { Prepared } from './media';

export const photoTypes = [
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
  'image/avif',
];

const longestSide = { photo: 4096, thumbnail: 1080, placeholder: 16 };

// Each file is read once and then deleted, and the cache would hold it open.
sharp.cache(false);

function within(side: number, picture: Sharp): Sharp {
  return picture.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

/** sharp writes no metadata unless asked, so the place and the camera are left behind. */
async function reencode(picture: Sharp): Promise<{ data: Buffer; info: OutputInfo }> {
  try {
    return await within(longestSide.photo, picture)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .timeout({ seconds: 20 })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new Refusal('photo_unreadable', { field: 'file' });
  }
}

/** Takes the path of a picture, or bare pixels with their layout. */
export async function preparePhoto(
  source: string | Uint8ClampedArray,
  output: string,
  raw?: SharpOptions['raw'],
): Promise<Prepared> {
  // Some phones write JPEGs that are sound but raise warnings.
  const { data, info } = await reencode(sharp(source, { raw, autoOrient: true, failOn: 'error' }));
  const [thumbnail, tiny] = await Promise.all([
    within(longestSide.thumbnail, sharp(data)).jpeg().toBuffer(),
    within(longestSide.placeholder, sharp(data)).jpeg({ quality: 60 }).toBuffer(),
    writeFile(output, data),
  ]);
  const placeholder = `data:image/jpeg;base64,${tiny.toString('base64')}`;
  return {
    file: output,
    extension: '.jpg',
    thumbnail,
    facts: { kind: 'image', width: info.width, height: info.height, placeholder },
  };
}
