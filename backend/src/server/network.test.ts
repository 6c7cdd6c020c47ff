import type { IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { networkOf } from './network';

test.each([
  ['192.0.2.1', '', 0, '192.0.2.1'],
  ['::ffff:192.0.2.1', '', 0, '192.0.2.1'],
  ['2001:DB8:0:7:a:b:c:d', '', 0, '2001:db8:0:7::/64'],
  ['192.0.2.1', '198.51.100.1', 0, '192.0.2.1'],
  ['192.0.2.1', '203.0.113.9, 198.51.100.1', 1, '198.51.100.1'],
  ['192.0.2.1', 'nonsense', 1, 'unknown'],
  [undefined, '', 0, 'unknown'],
])('%s forwarding "%s" behind %i proxies is %s', (remoteAddress, forwarded, proxies, network) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } };
  expect(networkOf(request as unknown as IncomingMessage, proxies)).toBe(network);
});
