import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { speechFromEnvironment } from '@meanwhile/backend/src/config/speech';
import { afterAll, beforeAll, expect, test } from 'vitest';

let url, answer, received;
const host = createServer(async (request, response) => {
  const { headers } = request;
  const form = await new Response(await buffer(request), { headers }).formData();
  received = { path: request.url, key: headers.authorization, ...Object.fromEntries(form) };
  const [status, body] = answer(received);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});

beforeAll(async () => {
  await once(host.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${host.address().port}`;
});
afterAll(() => void host.close());

const transcribe = (env = {}) =>
  speechFromEnvironment({
    SPEECH_NAME: 'whisper',
    MODEL_URL: `${url}/v1`,
    MODEL_KEY: 'chat',
    ...env,
  }).transcribe(new File(['sound'], 'speech.m4a'));

test('the recording goes as a form, and the chat server’s key to no other address', async () => {
  answer = () => [200, { text: 'Hola' }];
  expect(await transcribe()).toBe('Hola');
  expect(received).toMatchObject({ key: 'Bearer chat', model: 'whisper', language: 'auto' });
  expect([received.file.name, await received.file.text()]).toEqual(['speech.m4a', 'sound']);

  await transcribe({ SPEECH_URL: `${url}/own/v1` });
  expect(received).toMatchObject({ path: '/own/v1/audio/transcriptions', key: undefined });
});

test('a host that knows no language "auto" is asked without one', async () => {
  answer = ({ language }) =>
    language ? [400, { error: { message: 'Unsupported language: auto' } }] : [200, { text: 'Hi' }];
  expect(await transcribe()).toBe('Hi');
});

test('an answer without text is a failure', async () => {
  answer = () => [200, { error: 'failed to read audio data' }];
  await expect(transcribe()).rejects.toThrow('no transcription');
});
