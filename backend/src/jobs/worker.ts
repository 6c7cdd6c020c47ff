import { second, shifted } from '../adapters/clock';
import type { Context } from '../server/context';
import {
  claimDueTimers,
  finishTimer,
  leaseSeconds,
  postponeTimer,
  renewLeases,
  type Timer,
} from './timers';

export interface Job {
  kind: string;
  concurrency(ctx: Context): number;
  /**
   * Does the work of a due timer. Answers with a time if it should run again, or with `finished` if it
   * has removed the timer itself. After a crash it runs again too: work that must happen once checks
   * `stillHolds` in its last transaction.
   * `signal` aborts when the timer is cancelled or the server stops.
   */
  run(ctx: Context, timer: Timer, signal: AbortSignal): Promise<Date | 'finished' | void>;
}

interface Worker {
  wake(): void;
  stop(): Promise<void>;
}

interface Run {
  timer: Timer;
  abort: AbortController;
  done: Promise<void>;
}

const pollMs = 50;
const retryMs = 10 * second;

export function startWorker(ctx: Context, jobs: Job[]): Worker {
  const { db, clock, log } = ctx;
  const runs = new Set<Run>();
  const openings = new Map(jobs.map((job) => [job.kind, job.concurrency(ctx)]));
  let isStopping = false;
  let wake = (): void => undefined;

  async function perform(job: Job, timer: Timer, signal: AbortSignal): Promise<void> {
    const again = await job.run(ctx, timer, signal).catch((err: unknown) => {
      if (signal.aborted) return clock.now();
      log.error({ err, kind: job.kind }, 'job failed');
      return shifted(clock.now(), retryMs);
    });
    if (again === 'finished') return;
    await (again ? postponeTimer(db, timer, again) : finishTimer(db, timer));
  }

  function changeOpenings(job: Job, change: number): number {
    const room = (openings.get(job.kind) ?? 0) + change;
    openings.set(job.kind, room);
    return room;
  }

  function begin(job: Job, timer: Timer): void {
    const abort = new AbortController();
    const done = perform(job, timer, abort.signal)
      .catch((err: unknown) => log.warn({ err }, 'timer not released: its lease will run out'))
      .finally(() => {
        runs.delete(run);
        const wasFull = changeOpenings(job, +1) === 1;
        if (wasFull) wake();
      });
    const run = { timer, abort, done };
    runs.add(run);
    changeOpenings(job, -1);
  }

  async function claim(): Promise<void> {
    const offered = new Map(openings);
    const timers = await claimDueTimers(db, offered, clock.now());
    for (const job of jobs) {
      const due = timers.filter((timer) => timer.kind === job.kind);
      for (const timer of due) begin(job, timer);
      const moreMayBeDue = due.length > 0 && due.length === offered.get(job.kind);
      if (moreMayBeDue && openings.get(job.kind)) wake();
    }
  }

  async function poll(): Promise<void> {
    while (!isStopping) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      await claim().catch((err: unknown) => log.warn({ err }, 'could not look for due timers'));
      const nextPoll = setTimeout(wake, pollMs);
      await woken;
      clearTimeout(nextPoll);
    }
  }

  async function renew(): Promise<void> {
    const current = [...runs];
    if (current.length === 0) return;
    const held = await renewLeases(
      db,
      current.map((run) => run.timer),
    );
    for (const { timer, abort } of current) if (!held.has(timer.leaseToken)) abort.abort();
  }

  const polling = poll();
  const renewing = setInterval(
    () => renew().catch((err: unknown) => log.warn({ err }, 'could not renew leases')),
    (leaseSeconds * second) / 4,
  );

  return {
    wake: () => wake(),
    async stop() {
      isStopping = true;
      wake();
      await polling;
      for (const run of runs) run.abort.abort();
      await Promise.all([...runs].map((run) => run.done));
      clearInterval(renewing);
    },
  };
}
