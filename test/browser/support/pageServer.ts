import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { loopback } from '@meanwhile/dev/server/loopback';
import express from 'express';

export type PageServer = Awaited<ReturnType<typeof servePages>>;

/** Serves the built page on a free port. Its phones use whichever server it was last pointed at. */
export async function servePages(folder: string) {
  let serverUrl = '';
  const server = express()
    .get('/server.json', (_, response) => response.json(serverUrl))
    .get('/blank', (_, response) => response.send('<link rel="icon" href="data:,">'))
    .use(express.static(folder, { maxAge: '1h' }))
    .listen(0, loopback)
    .unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${loopback}:${port}`,
    pointAt: (url: string) => void (serverUrl = url),
  };
}
