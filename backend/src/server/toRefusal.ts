import { Refusal } from '@meanwhile/contract';
import type { Logger } from 'pino';

/** What a caller is told about a failure. Anything unexpected is logged and never described. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  return new Refusal('server_error');
}
