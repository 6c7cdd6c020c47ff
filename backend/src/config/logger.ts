import { APIError } from 'openai';
import pg from 'pg';
import {
  destination as openDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

const safeFields = [
  'code',
  'status',
  'responseCode',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
];
const deepestCause = 3;
const dataExceptionClass = '22';

/** These errors quote the value that was refused, or what another server said about it. */
function quotesInput(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return Boolean(error.code?.startsWith(dataExceptionClass));
  if (error instanceof APIError) return error.status !== undefined;
  return error instanceof SyntaxError || 'response' in error;
}

/** Errors carry rows, bodies, headers and whole clients, so only fields known to be safe are kept. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = '', cause } = error;
  return {
    type: error.constructor.name,
    message: quotesInput(error) ? undefined : message,
    ...Object.fromEntries(Object.entries(error).filter(([field]) => safeFields.includes(field))),
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: cause && depth < deepestCause ? describeError(cause, depth + 1) : undefined,
  };
}

/** Standard output, with many lines to a write. Only a killed process loses any: its last 100 ms. */
export function bufferedOutput(): DestinationStream {
  return openDestination({ sync: false, minLength: 4096, periodicFlush: 100 });
}

/** Writes JSON lines, by default to standard output. Log an error as `{err}`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: (error) => describeError(error) } }, destination);
}
