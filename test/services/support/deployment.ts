import { afterAll } from 'vitest';
import { createTestDatabase } from '../../support/database';
import {
  buildServer,
  openAccounts,
  requiredSettings,
  startModelServer,
  startServerProcess,
} from '../../support/production';
import { startMinio } from './minio';
import { startNginx } from './nginx';
import { startRedis } from './redis';
import { freePort } from './service';
import { startSmtp } from './smtp';

async function untilTheEnd<Part extends { stop(): Promise<unknown> }>(starting: Promise<Part>) {
  const part = await starting;
  afterAll(() => part.stop());
  return part;
}

/** Two production servers behind nginx. They start at the same moment, on an empty database. */
export async function useDeployment() {
  const ports = await Promise.all([freePort(), freePort()]);
  const [build, database, model, minio, redis, smtp, nginx] = await Promise.all([
    buildServer(),
    createTestDatabase(),
    untilTheEnd(startModelServer()),
    untilTheEnd(startMinio()),
    untilTheEnd(startRedis()),
    untilTheEnd(startSmtp()),
    untilTheEnd(startNginx(ports)),
  ]);
  afterAll(() => Promise.all([build.remove(), database.drop()]));
  const accounts = openAccounts(database.url);
  afterAll(() => accounts.close());

  const settings = {
    ...requiredSettings(build, database.url, model.url),
    ...minio.settings,
    MEDIA_FOLDER: undefined,
    PUBLIC_URL: nginx.url,
    REDIS_URL: redis.url,
    SMTP_URL: smtp.url,
    TRUSTED_PROXIES: '1',
    METRICS_PORT: '0',
  };
  const servers = await Promise.all(
    ports.map((port) => untilTheEnd(startServerProcess(build, { ...settings, PORT: `${port}` }))),
  );
  return { servers, nginx, accounts, inbox: smtp.inbox };
}
