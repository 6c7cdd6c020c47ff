import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/** Each is a test pattern, a tone or both. The recordings last two seconds. */
export function fixture(name: string) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

export function canvas(width = 600, height = 400, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function upload(person, bytes, name = 'photo.jpg', query = {}) {
  const body = new FormData();
  body.set('file', new Blob([bytes]), name);
  return person.call('upload', { body, query });
}

export async function uploadPhoto(person) {
  return upload(person, await canvas().jpeg().toBuffer());
}

export async function bytesOf(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}

export async function pictureAt(url: string) {
  return sharp(await bytesOf(await fetch(url)));
}
