import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { closeAccount } from './service';

/** The operator's command holds no sockets, so it leaves the closing to a server. */
export const closingJob: Job = {
  kind: 'account_closing',
  concurrency: () => 1,
  run: (ctx, timer) => closeAccount(ctx, timer.subjectId),
};

export function requestClosing(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
): Promise<void> {
  return setTimer(db, closingJob.kind, userId, clock.now());
}
