import { randomBytes } from 'node:crypto';
import { day, hour } from '@meanwhile/backend/src/adapters/clock';
import { mediaLink } from '@meanwhile/backend/src/features/uploads/links';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { bytesOf, upload, uploadPhoto } from './steps';

const app = useServer();
let maya, url, whole;

const statusOf = async (link) => (await fetch(link, { method: 'HEAD' })).status;

beforeEach(async () => {
  app.clock.set('2030-06-12T20:00Z');
  maya = await app.signUp();
  const { id } = await uploadPhoto(maya);
  url = (await maya.call('updateMe', { body: { avatarUploadId: id } })).avatarUrl;
  whole = await bytesOf(await fetch(url));
});

test('a link needs no session, may be shown on any origin, and may be cached', async () => {
  expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-length': String(whole.length),
    'accept-ranges': 'bytes',
    'cross-origin-resource-policy': 'cross-origin',
    'x-content-type-options': 'nosniff',
    'cache-control': expect.stringMatching(/^private, max-age=\d+/),
  });
});

test('a link stays the same for hours, outlives a day offline, and then expires', async () => {
  await app.advance(4 * hour - 1);
  expect(await maya.call('getMe')).toMatchObject({ avatarUrl: url });
  await app.advance(25 * hour);
  expect(await statusOf(url)).toBe(200);

  await app.advance(day);
  expect(await statusOf(url)).toBe(404);
  expect(await statusOf((await maya.call('getMe')).avatarUrl)).toBe(200);
});

test('an altered link looks like a missing file', async () => {
  const other = new URL((await uploadPhoto(maya)).url);
  const links = [
    url.split('?')[0],
    url.replace('expires=', 'expires=9'),
    url.slice(0, -1),
    `${url.slice(0, -1)}é`,
    `${url}&signature=again`,
    url.replace(new URL(url).pathname, other.pathname),
    mediaLink(app.ctx, 'missing.jpg'),
  ];
  expect(await Promise.all(links.map(statusOf))).toEqual(links.map(() => 404));
});

test.each([
  ['bytes=0-9', 0, 10],
  ['bytes=100-', 100, undefined],
  ['bytes=-20', -20, undefined],
  ['bytes=5-99999999', 5, undefined],
])('%s gives that part', async (range, start, end) => {
  const response = await fetch(url, { headers: { range } });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(
    `bytes ${start < 0 ? whole.length + start : start}-${(end ?? whole.length) - 1}/${whole.length}`,
  );
  expect(await bytesOf(response)).toEqual(whole.subarray(start, end));
});

test.each([
  ['bytes=99999999-', 416],
  ['bytes=0-1,10-11', 200],
  ['nonsense', 200],
])('the range %s answers %i', async (range, status) => {
  expect(await fetch(url, { headers: { range } })).toHaveProperty('status', status);
});

test('a large file comes back byte for byte', async () => {
  const sent = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(20 * 1024 * 1024)]);
  const file = await upload(maya, sent, 'large.pdf');
  expect((await bytesOf(await fetch(file.url))).equals(sent)).toBe(true);
});
