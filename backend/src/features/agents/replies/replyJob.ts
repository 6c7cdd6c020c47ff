import { inBatches } from '../../../db/batches';
import type { Job } from '../../../jobs/worker';
import { perServer, type Context } from '../../../server/context';
import { writeReply } from '../writing/writeReply';
import { checkpoint, mostAtOnce, type Claim } from './checkpoint';
import { hearVoiceNotes } from './hearing';
import { begin, deliver, retryOrGiveUp, type Verdict } from './verdicts';
import { replyTimerKind } from './waitQueue';
import { findThreadsOfWaits } from './waitRepository';

const threadFinderOf = perServer((ctx) =>
  inBatches(mostAtOnce, (waitIds: string[]) => findThreadsOfWaits(ctx.db, waitIds)),
);

/** What happens when a wait is up. */
export const replyJob: Job = {
  kind: replyTimerKind,
  concurrency: (ctx) => ctx.settings.modelConcurrency,

  async run(ctx, timer, signal) {
    const thread = await threadFinderOf(ctx)(timer.subjectId);
    if (!thread) return;
    const { ending, againAt } = await answer(ctx, { timer, ...thread }, signal);
    return ending ? 'finished' : againAt;
  },
};

/** The model writes between two transactions, never in one. */
async function answer(ctx: Context, claim: Claim, signal: AbortSignal): Promise<Verdict> {
  const verdict = await takeIn(ctx, claim, signal);
  const request = verdict.toAnswer;
  if (!request) return verdict;

  const lastStep = await writeReply(ctx, request, signal).then(
    (draft) => deliver(draft, request),
    (err: unknown) => {
      signal.throwIfAborted();
      ctx.log.warn({ err }, 'the model gave no reply');
      return retryOrGiveUp;
    },
  );
  return checkpoint(ctx, claim, lastStep);
}

/** Voice notes are listened to only once a reply is known to be allowed. */
async function takeIn(ctx: Context, claim: Claim, signal: AbortSignal): Promise<Verdict> {
  const verdict = await checkpoint(ctx, claim, begin);
  if (!verdict.toAnswer?.unanswered.some((turn) => turn.unseen === 'voice note')) return verdict;

  await hearVoiceNotes(ctx, claim.id, signal);
  return checkpoint(ctx, claim, begin);
}
