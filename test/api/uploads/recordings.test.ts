import { readdir } from 'node:fs/promises';
import { BufferSource, Input, WEBM } from 'mediabunny';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { bytesOf, fixture, upload, uploadPhoto } from './steps';

const app = useServer();
let maya;

beforeAll(async () => void (maya = await app.signUp()));

const stored = async (bytes) => bytesOf(await fetch((await upload(maya, bytes)).url));

test.each([
  ['rotated.mov', 'video', 'video/mp4', 48, 64],
  ['streamed-h264.mkv', 'video', 'video/mp4', 64, 48],
  ['voice.m4a', 'audio', 'audio/mp4', null, null],
  ['voice-streamed.mp4', 'audio', 'audio/mp4', null, null],
  ['voice-streamed.webm', 'audio', 'video/webm', null, null],
])('%s is measured as %s, whatever its name', async (name, kind, type, width, height) => {
  const media = await upload(maya, fixture(name), 'page.html');
  const response = await fetch(media.url);
  const bytes = (await bytesOf(response)).length;
  expect(response.headers.get('content-type')).toBe(type);
  expect(media).toMatchObject({ kind, width, height, bytes, durationSec: expect.closeTo(2, 1) });
});

test.each([
  ['located.mp4', 'loci'],
  ['rotated.mov', '+51.5007'],
  ['streamed.webm', '+51.5007'],
])('%s loses where it was taken', async (name, place) => {
  expect(fixture(name).includes(place)).toBe(true);
  expect((await stored(fixture(name))).includes(place)).toBe(false);
});

test('a browser’s recording gains the length and the index that seeking needs', async () => {
  const describe = async (bytes) => ({
    length: await new Input({
      source: new BufferSource(bytes),
      formats: [WEBM],
    }).getDurationFromMetadata(),
    hasCues: bytes.includes('1c53bb6b', 'hex'),
  });
  const recorded = fixture('voice-streamed.webm');
  expect(await describe(recorded)).toEqual({ length: null, hasCues: false });
  expect(await describe(await stored(recorded))).toEqual({
    length: expect.closeTo(2, 1),
    hasCues: true,
  });
});

test('half a video is refused, wherever its index is, and nothing is stored', async () => {
  const indexLast = fixture('located.mp4');
  const indexFirst = await stored(indexLast);
  const pictures = indexFirst.indexOf('mdat');
  expect(indexFirst.indexOf('moov')).toBeLessThan(pictures);

  const before = await readdir(app.folder);
  for (const half of [indexLast.subarray(0, 4000), indexFirst.subarray(0, pictures + 3000)]) {
    await expect(upload(maya, half)).rejects.toMatchObject({
      status: 422,
      code: 'recording_unreadable',
    });
  }
  expect(await readdir(app.folder)).toEqual(before);
});

test('a poster must be a photo of one’s own', async () => {
  const send = ({ id }) => upload(maya, fixture('located.mp4'), 'clip.mp4', { posterId: id });
  await expect(send(await uploadPhoto(await app.signUp()))).rejects.toMatchObject({
    status: 404,
    field: 'posterId',
  });
  await expect(send(await upload(maya, 'Mugs'))).rejects.toMatchObject({
    status: 422,
    field: 'posterId',
  });
});
