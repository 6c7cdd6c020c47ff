import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  readEnvironment,
  readSettings,
  SettingsError,
} from '@meanwhile/backend/src/config/environment';
import { embeddingFromEnvironment } from '@meanwhile/backend/src/config/embedding';
import { createLogger } from '@meanwhile/backend/src/config/logger';
import { modelsFromEnvironment } from '@meanwhile/backend/src/config/models';
import { speechFromEnvironment } from '@meanwhile/backend/src/config/speech';
import { relayFromEnvironment } from '@meanwhile/backend/src/config/relay';
import { ensureDatabase } from './server/ensureDatabase';
import { ensurePortIsFree, loopback } from './server/loopback';
import { servePage } from './server/servePage';
import { devSettings } from './server/settings';
import { startDevServer } from './server/startDevServer';

const mediaFolder = path.join(import.meta.dirname, '../.data/media');

async function main(): Promise<void> {
  const env = readEnvironment();
  const settings = readSettings(devSettings, env);
  const realModel = settings.MODEL_URL
    ? { name: settings.MODEL_NAME, models: modelsFromEnvironment(env) }
    : undefined;

  await ensurePortIsFree('PORT', settings.PORT);
  await ensurePortIsFree('APP_PORT', settings.APP_PORT);
  await ensureDatabase(settings.DATABASE_URL);
  console.log('  Starting. The first time takes longer, as it also seeds the database.');

  const starting = startDevServer({
    port: settings.PORT,
    pagePort: settings.APP_PORT,
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL,
    relay: relayFromEnvironment(env),
    hasRateLimits: settings.RATE_LIMITS === 'on',
    mediaFolder,
    log: createLogger(settings.LOG_LEVEL),
    realModel,
    embedding: embeddingFromEnvironment(env),
    speech: speechFromEnvironment(env),
  });
  const [server] = await Promise.all([starting, servePage(settings.APP_PORT, starting)]);
  process.once('SIGINT', () => void server.stop().finally(() => process.exit()));

  console.log(`
  Meanwhile is ready. Open http://${loopback}:${settings.APP_PORT}

  Server  ${server.url}
  Model   ${realModel?.name ?? 'a stand-in that answers from notes (set MODEL_URL for a real one)'}
`);
  if (!existsSync(mediaFolder)) {
    console.log(
      '  This database’s pictures are not in .data/media. Drop it to be seeded afresh.\n',
    );
  }
}

await main().catch((error: Error) => {
  console.error('\nMeanwhile could not start.\n');
  const isExplained = error.cause || error instanceof SettingsError;
  console.error(isExplained ? `${error.message}\n` : error);
  process.exit(1);
});
