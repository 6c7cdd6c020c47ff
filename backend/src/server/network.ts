import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Where a request comes from. One IPv6 subscriber holds a whole /64, so that counts as one place. */
export function networkOf(request: IncomingMessage, trustedProxies: number): string {
  const address = proxyAddress(request, (_, hop) => hop < trustedProxies);
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  if (ip instanceof ipaddr.IPv4) return ip.toString();
  return `${new ipaddr.IPv6([...ip.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
