import { setTimeout as sleep } from 'node:timers/promises';
import { second } from '@meanwhile/backend/src/adapters/clock';
import { createServer, type ViteDevServer } from 'vite';
import { pageConfig } from '../pageConfig';
import { loopback } from './loopback';
import { serverAddress } from './serverAddress';

/** A build that fails has no output. After this long, the browser gets Vite's account of why. */
const patienceMs = 30 * second;

export async function servePage(port: number, server: Promise<{ url: string }>): Promise<void> {
  const deadline = Date.now() + patienceMs;
  async function firstBundle({ environments: { client } }: ViteDevServer): Promise<void> {
    while (!client.bundledDev?.hasBuildOutput && Date.now() < deadline) await sleep(50);
  }

  const page = await createServer({
    ...pageConfig({
      name: 'dev-server',
      configureServer(vite) {
        vite.middlewares
          .use((_request, _response, next) => void firstBundle(vite).then(next))
          .use(serverAddress(server));
      },
    }),
    // Served file by file, two phones would make a thousand requests before their first frame.
    experimental: { bundledDev: true },
    server: { host: loopback, port, strictPort: true },
  });
  await firstBundle(await page.listen());
}
