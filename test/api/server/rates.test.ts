import {
  allowanceOfEvent,
  allowanceOfRoute,
  allowances,
  clientEvents,
  routes,
} from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread } from '../../support/thread';

const app = useServer({ rateLimits: true, settings: { trustedProxies: 1 } });

const useUp = (name, key) =>
  Promise.allSettled(
    Array.from({ length: allowances[name].times }, () => app.ctx.rateLimiter.spend(name, key)),
  );

test('each route and event has an allowance that is counted for whoever can call it', () => {
  for (const [name, { isPublic }] of Object.entries(routes)) {
    expect(allowances[allowanceOfRoute(name)].per, name).toBe(isPublic ? 'network' : 'person');
  }
  for (const name of Object.keys(clientEvents)) {
    expect(allowances[allowanceOfEvent(name)].per, name).toBe('person');
  }
});

test.each([
  ['badTokens', 'GET', '/me', 1],
  ['anonymous', 'POST', '/auth/refresh', 2],
  ['traffic', 'GET', '/media/nothing', 3],
])(
  'a whole IPv6 /64 that has used up its %s is told when to come back',
  async (name, method, path, subnet) => {
    const from = (ip) => fetch(app.url + path, { method, headers: { 'x-forwarded-for': ip } });
    await useUp(name, `2001:db8:0:${subnet}::/64`);

    const response = await from(`2001:db8:0:${subnet}:1:2:3:4`);
    const { error } = await response.json();
    expect([response.status, error.code]).toEqual([429, 'rate_limited']);
    expect(response.headers.get('retry-after')).toBe(String(error.retryAfterSec));
    expect((await from('2001:db8:0:ffff::1')).status).not.toBe(429);
  },
);

test('a burst of messages is stored in order up to the allowance, and costs others nothing', async () => {
  const { ask, owner, chat } = await newThread(app);
  const { times } = allowances.messages;
  const burst = Array.from({ length: times + 1 }, () =>
    ask().then(
      ({ seq }) => seq,
      ({ code }) => code,
    ),
  );
  const inOrder = Array.from({ length: times }, (_, index) => index + 1);
  expect(await Promise.all(burst)).toEqual([...inOrder, 'rate_limited']);
  expect(await owner.send(chat, 'Slow down!')).toMatchObject({ seq: times + 1 });
});

test('events that the contract does not know are counted too', async () => {
  const maya = await app.signUp();
  await expect(maya.emit('constructor', {})).rejects.toMatchObject({ status: 404 });
  await useUp('events', maya.id);
  await expect(maya.emit('constructor', {})).rejects.toMatchObject({ status: 429 });
});

test.each([
  ['connections', '192.0.2.1', { data: { code: 'rate_limited' } }],
  ['handshakes', '192.0.2.2', { data: { code: 'rate_limited' } }],
  ['traffic', '192.0.2.3', { type: 'TransportError' }],
])('a socket is turned away once its %s allowance is used up', async (name, ip, refusal) => {
  const maya = await app.signUp();
  maya.socket.disconnect().io.opts.extraHeaders = { 'x-forwarded-for': ip };
  await useUp(name, allowances[name].per === 'person' ? maya.id : ip);
  await expect(maya.connect()).rejects.toMatchObject(refusal);
});
