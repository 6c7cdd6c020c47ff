import { once } from 'node:events';
import { createServer } from 'node:net';
import { Refusal } from '@meanwhile/contract';
import type { RequestHandler } from 'express';

export const loopback = '127.0.0.1';
const loopbackNames = [loopback, 'localhost'];

export function originsOf(port: number): string[] {
  return loopbackNames.map((name) => `http://${name}:${port}`);
}

/**
 * Lets in the page and tools such as curl, which send no origin. The host is checked too, because
 * a site can point its own name at this machine.
 */
export function refuseOtherSites(pageOrigins: string[]): RequestHandler {
  return ({ headers: { origin }, hostname }, _response, next) => {
    const isOurs = loopbackNames.includes(hostname) && (!origin || pageOrigins.includes(origin));
    next(isOurs ? undefined : new Refusal('not_found'));
  };
}

export async function ensurePortIsFree(setting: string, port: number): Promise<void> {
  const probe = createServer().listen(port, loopback);
  await once(probe, 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `Port ${port} is in use. Stop what is using it, or choose another:\n\n  ${setting}=${port + 1} npm run dev`,
      { cause },
    );
  });
  await once(probe.close(), 'close');
}
