import { z } from 'zod';
import { Metrics } from '../server/metrics';
import { readSettings, wholeNumber, type Environment } from './environment';

export const metricsSettings = z.object({
  METRICS_PORT: wholeNumber(0, 65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});

export function metricsFromEnvironment(env: Environment): Metrics | undefined {
  const { METRICS_HOST: host, METRICS_PORT: port } = readSettings(metricsSettings, env);
  return port === undefined ? undefined : new Metrics({ host, port });
}
