import { z } from 'zod';
import type { ServerSettings } from '../server/context';
import { readSettings, urlOf, webUrl, wholeNumber, type Environment } from './environment';
import { relayFromEnvironment, relaySettings } from './relay';

export const serverSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  PUBLIC_URL: webUrl,
  DATABASE_URL: urlOf('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(20),
  REDIS_URL: urlOf('redis', 'rediss').optional(),
  SECRET: z.string('32 or more random characters, as from `openssl rand -hex 32`').min(32),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  DRAIN_MS: wholeNumber(0, 60_000).default(0),
  MODEL_CONCURRENCY: wholeNumber(1, 1000).default(32),
  CONTACT_EMAIL: z.email('an email address').optional(),
  PRIVACY_URL: urlOf('https', 'http').optional(),
  ...relaySettings.shape,
});

export function serverFromEnvironment(env: Environment): ServerSettings {
  const settings = readSettings(serverSettings, env);
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    redisUrl: settings.REDIS_URL,
    secret: settings.SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    drainMs: settings.DRAIN_MS,
    modelConcurrency: settings.MODEL_CONCURRENCY,
    // The build puts all of its files side by side.
    programsFolder: import.meta.dirname,
    contactEmail: settings.CONTACT_EMAIL,
    privacyUrl: settings.PRIVACY_URL,
    relay: relayFromEnvironment(env),
  };
}
