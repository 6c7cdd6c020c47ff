import { urlOf, wholeNumber } from '@meanwhile/backend/src/config/environment';
import { z } from 'zod';

const port = wholeNumber(1, 65_535);
const logLevels = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'] as const;

export const devSettings = z
  .object({
    PORT: port.default(4000),
    APP_PORT: port.default(5173),
    DATABASE_URL: urlOf('postgres', 'postgresql').default(
      'postgres://localhost:5432/meanwhile_dev',
    ),
    REDIS_URL: urlOf('redis', 'rediss').optional(),
    RATE_LIMITS: z.enum(['on', 'off'], 'on or off').default('on'),
    LOG_LEVEL: z.enum(logLevels, `one of ${logLevels.join(', ')}`).default('warn'),
    MODEL_URL: z.string().optional(),
    MODEL_NAME: z.string().default(''),
  })
  .refine(({ PORT, APP_PORT }) => PORT !== APP_PORT, {
    path: ['APP_PORT'],
    error: 'different from PORT',
  });
