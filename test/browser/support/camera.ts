import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drawLake } from '@meanwhile/dev/seed/art/scenery';
import sharp from 'sharp';

const FRAMES = 60;
const SWAY = 6;
const frame = { top: 0, width: 540, height: 960 };

/** What Chromium's camera sees in one run. */
export const cameraFile = (run = '') => path.join(tmpdir(), `meanwhile-camera-${run}.mjpeg`);

/** A lake, swaying as if the phone were held in a hand. Motion JPEG is just JPEGs end to end. */
export async function filmScenery(file: string): Promise<void> {
  const { data, info } = await sharp(Buffer.from(drawLake()))
    .resize({ height: frame.height })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const frames = Array.from({ length: FRAMES }, (_, index) => {
    const sway = SWAY * Math.sin((2 * Math.PI * index) / FRAMES);
    const left = Math.round((info.width - frame.width) / 2 + sway);
    return sharp(data, { raw: info })
      .extract({ ...frame, left })
      .jpeg({ quality: 92 })
      .toBuffer();
  });
  await writeFile(file, await Promise.all(frames));
}
