import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer({ rateLimits: true, settings: { trustedProxies: 1 } });

/** How many of these requests get past the limits. */
async function countAllowed(path, times, requestOf) {
  const requests = Array.from({ length: times }, (_, index) => {
    const { ip, ...body } = requestOf(index);
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': ip };
    return fetch(app.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
  });
  return (await Promise.all(requests)).filter(({ status }) => status !== 429).length;
}

test('an address gets five codes, however it is spelled and wherever they are asked from', async () => {
  const spellings = ['+14155550132', '001 415 555 0132'];
  const request = (index) => ({ ip: `192.0.2.${index}`, address: spellings[index % 2] });
  expect(await countAllowed('/auth/code', 8, request)).toBe(5);
  expect(app.inbox.items.filter(({ by }) => by === 'sms')).toHaveLength(5);
});

test('an IP address gets thirty codes, and costs others none', async () => {
  const from = (ip) => (index) => ({ ip, address: `many${index}@example.com` });
  expect(await countAllowed('/auth/code', 33, from('198.51.100.1'))).toBe(30);
  expect(await countAllowed('/auth/code', 1, from('198.51.100.2'))).toBe(1);
});

test('an IP address gets a hundred guesses across all addresses', async () => {
  const guess = (index) => ({
    ip: '203.0.113.1',
    address: `guess${index}@example.com`,
    code: '123456',
  });
  expect(await countAllowed('/auth/sign-in', 103, guess)).toBe(100);
});
