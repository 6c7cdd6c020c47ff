import { z } from 'zod';
import { systemClock } from '../adapters/clock';
import { folderStorage } from '../adapters/storage/folderStorage';
import type { Dependencies } from '../server/context';
import { createRateLimiter } from '../server/rateLimiter';
import { readSettings, type Environment } from './environment';
import { createLogger } from './logger';
import { modelSettings, modelsFromEnvironment } from './models';
import { senderSettings, sendersFromEnvironment } from './senders';
import { serverFromEnvironment, serverSettings } from './server';

const logLevels = ['debug', 'info', 'warn', 'error'] as const;

export const allSettings = z.object({
  ...serverSettings.shape,
  ...modelSettings.shape,
  ...senderSettings.shape,
  MEDIA_FOLDER: z.string('the folder that holds uploads'),
  LOG_LEVEL: z.enum(logLevels, `one of ${logLevels.join(', ')}`).default('info'),
});

export function dependenciesFromEnvironment(env: Environment): Dependencies {
  // Checked together first, so that one start names every problem.
  const { MEDIA_FOLDER, LOG_LEVEL } = readSettings(allSettings, env);
  return {
    settings: serverFromEnvironment(env),
    clock: systemClock,
    log: createLogger(LOG_LEVEL),
    models: modelsFromEnvironment(env),
    storage: folderStorage(MEDIA_FOLDER),
    ...sendersFromEnvironment(env),
    rateLimiter: createRateLimiter(),
  };
}
