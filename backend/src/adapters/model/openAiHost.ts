import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError } from 'openai';
import { second } from '../clock';
import { ModelFailure } from './modelFailure';
import { transport } from './transport';

export interface HostSettings {
  /** Ends in `/v1`. */
  url: string;
  key?: string;
  /** For one call, its retries and the reading of its answer included. */
  timeoutMs: number;
}

type CallHost = <Answer>(
  call: (client: OpenAI, signal: AbortSignal) => Promise<Answer>,
  signal?: AbortSignal,
) => Promise<Answer>;

const busyStatuses = [429, 503];
const pausesMs = [250, 1000];
const longestPauseMs = 5 * second;

function createClient({ url, key, timeoutMs }: HostSettings): OpenAI {
  return new OpenAI({
    // Parsed first, because the client takes an empty address to mean OpenAI's own.
    baseURL: new URL(url).href,
    apiKey: 'unused',
    timeout: timeoutMs,
    maxRetries: 0,
    logLevel: 'off',
    fetch: transport(key),
  });
}

function retryAfterMs(headers: Headers | undefined): number {
  const secondsOrDate = headers?.get('retry-after') ?? '';
  if (/^[\d.]+$/.test(secondsOrDate)) return Number(secondsOrDate) * second;
  return Date.parse(secondsOrDate) - Date.now() || 0;
}

async function whileBusy<Answer>(
  call: () => Promise<Answer>,
  signal: AbortSignal,
): Promise<Answer> {
  for (const pauseMs of pausesMs) {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof APIError) || !busyStatuses.includes(error.status)) throw error;
      const askedMs = retryAfterMs(error.headers);
      if (askedMs > longestPauseMs) throw error;
      await sleep(Math.max(pauseMs, askedMs), undefined, { signal });
    }
  }
  return call();
}

/** A host's own error text may quote the prompt, so none of it is kept. */
function describe(error: unknown): string {
  if (error instanceof APIConnectionError) return 'could not be reached';
  if (error instanceof APIError) return `answered with status ${error.status}`;
  return 'sent an answer that could not be read';
}

/** Makes calls to an OpenAI-compatible server. They fail with a `ModelFailure`, unless aborted. */
export function openAiHost(settings: HostSettings): CallHost {
  const client = createClient(settings);
  return async (call, cancelled) => {
    const deadline = AbortSignal.timeout(settings.timeoutMs);
    const signal = cancelled ? AbortSignal.any([cancelled, deadline]) : deadline;
    try {
      return await whileBusy(() => call(client, signal), signal);
    } catch (error) {
      cancelled?.throwIfAborted();
      const fault = deadline.aborted ? `took over ${settings.timeoutMs} ms` : describe(error);
      throw new ModelFailure(`The model server ${fault}.`);
    }
  };
}
