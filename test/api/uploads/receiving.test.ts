import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { limits } from '@meanwhile/contract';
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { canvas, upload, uploadPhoto } from './steps';

const app = useServer();
const partHead = (name) =>
  `--edge\r\nContent-Disposition: form-data; name="${name}"; filename="a.jpg"\r\n\r\n`;
const tooLarge = { status: 413, code: 'upload_too_large', field: 'file' };
let maya, scratch;

beforeAll(async () => {
  maya = await app.signUp();
  scratch = await mkdtemp(path.join(tmpdir(), 'meanwhile-test-'));
  vi.stubEnv('TMPDIR', scratch);
  return () => {
    vi.unstubAllEnvs();
    return rm(scratch, { recursive: true });
  };
});

afterEach(async () => expect(await readdir(scratch), 'temporary files').toEqual([]));

function beginUpload(headers = {}) {
  const sending = request(`${app.url}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${maya.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  onTestFinished(() => void sending.destroy());
  return sending;
}

async function refusalOf(sending) {
  const [response] = await once(sending, 'response');
  return { status: response.statusCode, ...(await json(response)).error };
}

test('exactly 100 MB is taken, and one byte more is not', async () => {
  const padded = Buffer.concat([await canvas().jpeg().toBuffer()], limits.uploadBytes + 1);
  await expect(upload(maya, padded)).rejects.toMatchObject(tooLarge);
  expect(await upload(maya, padded.subarray(0, -1))).toHaveProperty('url');
});

test('a length that is too large is refused before the file is sent', async () => {
  const sending = beginUpload({ 'content-length': 2 * limits.uploadBytes });
  sending.write(partHead('file'));
  expect(await refusalOf(sending)).toMatchObject(tooLarge);
});

test('a file of unstated length is refused as it passes the limit', async () => {
  const sending = beginUpload();
  sending.write(partHead('file'));
  sending.write(Buffer.alloc(limits.uploadBytes + 1024));
  expect(await refusalOf(sending)).toMatchObject(tooLarge);
});

test.each([
  ['JSON', '{}', { 'content-type': 'application/json' }],
  ['a form of text fields', 'file=a', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['nothing', '', {}],
  ['an empty form', '--edge--', {}],
  ['a file in another field', `${partHead('photo')}abc\r\n--edge--`, {}],
  ['a form that is cut short', `${partHead('file')}abc`, {}],
  ['a part with a broken header', '--edge\r\n broken\r\n\r\nabc\r\n--edge--', {}],
])('%s is refused with what to send instead', async (_, body, headers) => {
  expect(await refusalOf(beginUpload(headers).end(body))).toMatchObject({
    status: 422,
    field: 'file',
    message: expect.stringContaining('multipart'),
  });
});

test('a phone that hangs up halfway leaves nothing behind', async () => {
  const sending = beginUpload();
  sending.write(`${partHead('file')}the first half`);
  await expect.poll(() => readdir(scratch, { recursive: true })).toHaveLength(2);

  await once(sending.destroy(), 'error');
  await expect.poll(() => readdir(scratch)).toEqual([]);
  expect(await uploadPhoto(maya)).toHaveProperty('url');
});
