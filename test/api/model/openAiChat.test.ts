import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { ModelFailure } from '@meanwhile/backend/src/adapters/model/modelFailure';
import { openAiChat } from '@meanwhile/backend/src/adapters/model/openAiChat';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

const request = {
  messages: [{ role: 'user' as const, content: 'private words' }],
  maxTokens: 300,
  format: { name: 'reply', schema: { type: 'object' } },
};

const sends =
  (status, body, headers = {}) =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(body);
const says = (content, reason = 'stop') =>
  sends(
    200,
    JSON.stringify({
      choices: [
        { finish_reason: reason, message: { content, reasoning: 'Hm', reasoning_content: 'Hm' } },
      ],
    }),
  );
const refuses = (status, headers = {}, message = 'Cannot take: private words') =>
  sends(status, JSON.stringify({ error: { message } }), headers);
const stalls = (response) =>
  response.writeHead(200, { 'content-type': 'application/json' }).write('{');

/** A model server on loopback that gives these answers in turn, and then repeats the last. */
async function hostWith(answers, settings = {}) {
  const received = [];
  const server = createServer(async (incoming, response) => {
    received.push({ url: incoming.url, headers: incoming.headers, body: await json(incoming) });
    (answers[received.length - 1] ?? answers.at(-1))(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    received,
    model: openAiChat({ url, name: 'small', contextTokens: 4096, timeoutMs: 30_000, ...settings }),
  };
}

afterEach(() => vi.unstubAllEnvs());

test('it asks in the form that all hosts accept, and keeps only the content', async () => {
  const { model, received } = await hostWith([says('Hello')]);
  expect(await model.complete(request)).toBe('Hello');
  expect(received[0].url).toBe('/v1/chat/completions');
  expect(received[0].headers['content-type']).toBe('application/json');
  expect(received[0].body).toEqual({
    model: 'small',
    messages: request.messages,
    max_tokens: 300,
    temperature: 0.4,
    response_format: { type: 'json_schema', json_schema: request.format },
    chat_template_kwargs: { enable_thinking: false },
    reasoning_effort: 'none',
  });
});

test('it asks again without a reasoning effort that the host refuses', async () => {
  const refusal = refuses(400, {}, "reasoning_effort: Input should be 'low', 'medium' or 'high'");
  const { model, received } = await hostWith([refusal, says('Hello')]);
  expect(await model.complete(request)).toBe('Hello');
  expect(received.map(({ body }) => body.reasoning_effort)).toEqual(['none', undefined]);
});

test.each([
  [undefined, undefined],
  ['ours', 'Bearer ours'],
])('with the key %s, nothing from OPENAI_* variables is sent', async (key, authorization) => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID'])
    vi.stubEnv(`OPENAI_${name}`, 'foreign');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Key: foreign\nAuthorization: Bearer foreign');
  const { model, received } = await hostWith([says('Hello')], { key });
  await model.complete(request);
  expect(received[0].headers.authorization).toBe(authorization);
  expect(JSON.stringify(received)).not.toContain('foreign');
});

test('it tries a busy host again', async () => {
  const { model } = await hostWith([
    refuses(429, { 'retry-after': '0' }),
    refuses(503),
    says('Hello'),
  ]);
  expect(await model.complete(request)).toBe('Hello');
});

test.each([
  ['status 400', refuses(400), 1],
  ['status 500', refuses(500), 1],
  ['status 503', refuses(503), 3],
  ['status 429', refuses(429, { 'retry-after': '3600' }), 1],
  ['status 429', refuses(429, { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }), 1],
  ['cut short', says('private words', 'length'), 1],
  ['empty', says(null), 1],
  ['empty', says(' '), 1],
  ['no chat completion', sends(200, '<p>private words', { 'content-type': 'text/html' }), 1],
  ['could not be read', sends(200, 'private words'), 1],
  ['could not be reached', (response) => response.destroy(), 1],
])('failure %# says “%s”, and holds no message text', async (cause, answer, tries) => {
  const { model, received } = await hostWith([answer]);
  const error = await model.complete(request).catch((failure) => failure);
  expect(error).toBeInstanceOf(ModelFailure);
  expect(error.message).toContain(cause);
  expect(inspect(error, { depth: null })).not.toContain('private words');
  expect(received).toHaveLength(tries);
});

test.each([stalls, () => undefined])('an answer that never ends times out (%#)', async (answer) => {
  const { model } = await hostWith([answer], { timeoutMs: 200 });
  await expect(model.complete(request)).rejects.toThrow('took over 200 ms');
});

test('cancelling closes the request, so that the host stops writing', async () => {
  const abort = new AbortController();
  let closed;
  const { model } = await hostWith([
    (response) => {
      closed = once(response, 'close');
      abort.abort();
    },
  ]);
  await expect(model.complete({ ...request, signal: abort.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
  await closed;
});
