import type { Logger } from 'pino';
import type { Clock } from '../adapters/clock';
import type { Mail } from '../adapters/mail/mail';
import type { Models } from '../adapters/model/model';
import type { Push } from '../adapters/push/push';
import type { Sms } from '../adapters/sms/sms';
import type { Storage } from '../adapters/storage/storage';
import type { Stores } from '../adapters/stores/store';
import type { Database } from '../db/database';
import type { LiveEvents } from './liveEvents';
import type { Metrics } from './metrics';
import type { RateLimiter } from './rateLimiter';

export interface ServerSettings {
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** Where phones reach the server. Media links start with it. Defaults to the listening address. */
  publicUrl?: string;
  databaseUrl: string;
  databasePoolSize: number;
  redisUrl?: string;
  /** Signs links and sign-up tokens, and keys the hashes of sign-in codes. */
  secret: string;
  /** How many proxies stand in front of the server. */
  trustedProxies: number;
  /** How long a server that is told to stop goes on serving, while it reports that it is not ready. */
  drainMs?: number;
  /** How many replies this process writes at once. */
  modelConcurrency: number;
  /** Holds the built programs that read documents and convert recordings. */
  programsFolder: string;
  /** Where people can write to the operator. */
  contactEmail?: string;
  privacyUrl?: string;
  /** The operator's coturn. Without one, calls connect only where the phones reach each other. */
  relay?: { urls: string[]; secret: string };
}

/** All that the server takes from outside. Each entry point builds one. */
export interface Dependencies {
  settings: ServerSettings;
  clock: Clock;
  log: Logger;
  metrics?: Metrics;
  models: Models;
  storage: Storage;
  mail: Mail;
  sms: Sms;
  /** Without it, notifications show only in the app. */
  push?: Push;
  /** Without them, nobody can buy credits. */
  stores?: Stores;
  rateLimiter: RateLimiter;
}

/** What every service is given. */
export interface Context extends Dependencies {
  publicUrl: string;
  db: Database;
  live: LiveEvents;
  /** Looks for due timers at once, instead of at the next poll. */
  wakeWorker(): void;
  /** Aborts when the server begins to stop. A request that waits for work gives up then. */
  stopping: AbortSignal;
}

/** Gives each server its own lazily made instance of something, such as a cache or a queue. */
export function perServer<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    let state = states.get(ctx);
    if (state === undefined) states.set(ctx, (state = create(ctx)));
    return state;
  };
}
