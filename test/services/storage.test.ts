import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { storageFromEnvironment } from '@meanwhile/backend/src/config/storage';
import { afterAll, expect, test } from 'vitest';
import { addFile } from '../api/knowledge/documents';
import { bytesOf, upload, uploadPhoto } from '../api/uploads/steps';
import { useServer } from '../support/server';
import { startMinio } from './support/minio';

const minio = await startMinio();
afterAll(minio.stop);

const storage = storageFromEnvironment(minio.settings);
const app = useServer({ storage });

test('a large file comes back from the bucket whole, and in parts', async () => {
  const text = randomBytes(10 * 1024 * 1024).toString('hex');
  const { url } = await upload(await app.signUp(), text, 'large.txt');
  expect((await bytesOf(await fetch(url))).equals(Buffer.from(text))).toBe(true);

  const part = await fetch(url, { headers: { range: 'bytes=9000000-9000009' } });
  expect([part.status, await part.text()]).toEqual([206, text.slice(9_000_000, 9_000_010)]);
});

test('a document is read from the bucket', async () => {
  expect(await addFile(await app.signUp(), 'a.txt', 'Mugs')).toMatchObject({ text: 'Mugs' });
});

test('a removed avatar leaves the bucket', async () => {
  const maya = await app.signUp();
  const { id, url, thumbnailUrl } = await uploadPhoto(maya);
  const statuses = () =>
    Promise.all([url, thumbnailUrl].map(async (link) => (await fetch(link)).status));
  await maya.call('updateMe', { body: { avatarUploadId: id } });
  expect(await statuses()).toEqual([200, 200]);

  await maya.call('updateMe', { body: { avatarUploadId: null } });
  await app.settle();
  expect(await statuses()).toEqual([404, 404]);
});

test('a write that breaks off stores nothing', async () => {
  async function* breakOff() {
    yield Buffer.from('half');
    throw new Error('Disk failed');
  }
  await expect(storage.write('half.bin', Readable.from(breakOff()), 8)).rejects.toThrow();
  expect(await storage.size('half.bin')).toBeUndefined();
});

test('a wrong key is an error, not a missing file', async () => {
  const misconfigured = storageFromEnvironment({ ...minio.settings, S3_SECRET_KEY: 'mistyped' });
  await expect(misconfigured.size('a.bin')).rejects.toMatchObject({
    $metadata: { httpStatusCode: 403 },
  });
});
