import path from 'node:path';
import {
  readEnvironment,
  readSettings,
  SettingsError,
} from '@meanwhile/backend/src/config/environment';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { modelsFromEnvironment } from '@meanwhile/backend/src/config/models';
import { createServer } from 'vite';
import { pageConfig } from './pageConfig';
import { ensureDatabase } from './server/ensureDatabase';
import { ensurePortIsFree, loopback } from './server/loopback';
import { serverAddress } from './server/serverAddress';
import { devSettings } from './server/settings';
import { startDevServer, type DevServer } from './server/startDevServer';

async function servePage(port: number, server: Promise<DevServer>): Promise<void> {
  const page = await createServer({
    ...pageConfig({
      name: 'server-address',
      configureServer: ({ middlewares }) => void middlewares.use(serverAddress(server)),
      // Vite ends the process on SIGTERM, once its plugins have closed.
      closeBundle: async () => (await server).stop(),
    }),
    server: { host: loopback, port, strictPort: true, warmup: { clientFiles: ['./*.html'] } },
  });
  await page.listen();
  process.once('SIGINT', () => void page.close().finally(() => process.exit()));
}

async function main(): Promise<void> {
  const env = readEnvironment();
  const settings = readSettings(devSettings, env);
  const realModel = settings.MODEL_URL
    ? { name: settings.MODEL_NAME, models: modelsFromEnvironment(env) }
    : undefined;

  await ensurePortIsFree('PORT', settings.PORT);
  await ensurePortIsFree('APP_PORT', settings.APP_PORT);
  await ensureDatabase(settings.DATABASE_URL);

  const starting = startDevServer({
    port: settings.PORT,
    pagePort: settings.APP_PORT,
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL,
    hasRateLimits: settings.RATE_LIMITS === 'on',
    mediaFolder: path.join(import.meta.dirname, '../.data/media'),
    log: createLogger(settings.LOG_LEVEL),
    realModel,
  });
  const [server] = await Promise.all([starting, servePage(settings.APP_PORT, starting)]);

  console.log(`
  Meanwhile is ready. Open http://${loopback}:${settings.APP_PORT}

  Server  ${server.url}
  Model   ${realModel?.name ?? 'a stand-in that answers from notes (set MODEL_URL for a real one)'}
`);
}

await main().catch((error: Error) => {
  console.error('\nMeanwhile could not start.\n');
  const isExplained = error.cause || error instanceof SettingsError;
  console.error(isExplained ? `${error.message}\n` : error);
  process.exit(1);
});
