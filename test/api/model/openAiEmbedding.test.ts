import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { embeddingFromEnvironment } from '@meanwhile/backend/src/config/embedding';
import { afterAll, beforeAll, expect, test } from 'vitest';

let url, data, received;
const host = createServer(async (request, response) => {
  received = { path: request.url, key: request.headers.authorization, body: await json(request) };
  response.setHeader('content-type', 'application/json').end(JSON.stringify({ data }));
});

beforeAll(async () => {
  await once(host.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${host.address().port}`;
});
afterAll(() => void host.close());

const embed = (env = {}) =>
  embeddingFromEnvironment({
    EMBEDDING_NAME: 'mini',
    MODEL_URL: `${url}/v1`,
    MODEL_KEY: 'chat',
    ...env,
  }).embed(['a', 'b']);
const entry = (index, ...embedding) => ({ index, embedding });

test('vectors come in the order of their texts', async () => {
  data = [entry(1, 0, 1), entry(0, 1, 0)];
  expect(await embed()).toEqual([
    [1, 0],
    [0, 1],
  ]);
  expect(received).toEqual({
    path: '/v1/embeddings',
    key: 'Bearer chat',
    body: { model: 'mini', input: ['a', 'b'], encoding_format: 'float' },
  });
});

test('a separate server is not sent the chat server’s key', async () => {
  data = [entry(0, 1), entry(1, 1)];
  await embed({ EMBEDDING_URL: `${url}/other/v1` });
  expect(received).toMatchObject({ path: '/other/v1/embeddings', key: undefined });
});

test.each([
  ['too few vectors', [entry(0, 1)]],
  ['vectors of two sizes', [entry(0, 1), entry(1, 1, 2)]],
  ['values that are not numbers', [entry(0, null), entry(1, null)]],
])('an answer with %s is a failure', async (_, sent) => {
  data = sent;
  await expect(embed()).rejects.toThrow('one embedding for each text');
});

test('a name turns embeddings on, and then needs an address', () => {
  expect(embeddingFromEnvironment({ MODEL_URL: url })).toBeUndefined();
  expect(() => embeddingFromEnvironment({ EMBEDDING_NAME: 'mini' })).toThrow(
    'EMBEDDING_URL is missing',
  );
});
