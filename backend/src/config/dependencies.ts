import { z } from 'zod';
import { systemClock } from '../adapters/clock';
import type { Dependencies } from '../server/context';
import { createRateLimiter } from '../server/rateLimiter';
import { readSettings, wholeNumber, type Environment } from './environment';
import { bufferedOutput, createLogger } from './logger';
import { metricsFromEnvironment, metricsSettings } from './metrics';
import { modelSettings, modelsFromEnvironment } from './models';
import { senderSettings, sendersFromEnvironment } from './senders';
import { serverFromEnvironment, serverSettings } from './server';
import { folderSettings, storageFromEnvironment, storageSettings } from './storage';
import { storeSettings, storesFromEnvironment } from './stores';

const logLevels = ['debug', 'info', 'warn', 'error'] as const;

export const allSettings = z.object({
  ...serverSettings.shape,
  ...modelSettings.shape,
  ...senderSettings.shape,
  ...folderSettings.shape,
  ...storeSettings.shape,
  ...metricsSettings.shape,
  RATE_LIMIT_FACTOR: wholeNumber(1, 1_000_000).default(1),
  LOG_LEVEL: z.enum(logLevels, `one of ${logLevels.join(', ')}`).default('info'),
});

export function dependenciesFromEnvironment(env: Environment): Dependencies {
  // Checked together first, so that one start names every problem.
  const { RATE_LIMIT_FACTOR, LOG_LEVEL } = readSettings(
    allSettings.extend(storageSettings(env).shape),
    env,
  );
  const metrics = metricsFromEnvironment(env);
  const models = modelsFromEnvironment(env);
  return {
    settings: serverFromEnvironment(env),
    clock: systemClock,
    log: createLogger(LOG_LEVEL, bufferedOutput()),
    metrics,
    models: metrics?.measure(models) ?? models,
    storage: storageFromEnvironment(env),
    ...sendersFromEnvironment(env),
    stores: storesFromEnvironment(env),
    rateLimiter: createRateLimiter(RATE_LIMIT_FACTOR),
  };
}
