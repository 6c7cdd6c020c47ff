import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { sendersFromEnvironment } from '../config/senders';
import { webhookSms } from './sms/webhookSms';

const sms = { to: '+14155550132', text: '123456 is your code.' };

async function startGateway(status) {
  const received = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    received.push({ method, authorization: headers.authorization, body: await json(request) });
    response.writeHead(status, { location: '/elsewhere' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { received, url: `http://127.0.0.1:${server.address().port}/hook` };
}

test.each([
  ['secret', 'Bearer secret'],
  [undefined, undefined],
])('posts the number and the text, with the key %s', async (key, authorization) => {
  const { url, received } = await startGateway(202);
  await webhookSms({ url, key }).send(sms);
  expect(received).toEqual([{ method: 'POST', authorization, body: sms }]);
});

test.each([307, 401, 500])('rejects after one try when the gateway answers %i', async (status) => {
  const { url, received } = await startGateway(status);
  await expect(webhookSms({ url }).send(sms)).rejects.toThrow(`answered ${status}`);
  expect(received).toHaveLength(1);
});

test('pushes go to their own gateway, and only if one is set', async () => {
  const env = { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'hello@example.com' };
  expect(sendersFromEnvironment(env).push).toBeUndefined();

  const { url, received } = await startGateway(204);
  const { push } = sendersFromEnvironment({
    ...env,
    PUSH_WEBHOOK_URL: url,
    PUSH_WEBHOOK_KEY: 'key',
  });
  const body = { tokens: ['phone', 'tablet'], message: { title: 'Theo Marsh', body: 'Hello' } };
  await push.send(body.tokens, body.message);
  expect(received).toEqual([{ method: 'POST', authorization: 'Bearer key', body }]);
});
