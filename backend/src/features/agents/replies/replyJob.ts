import { isDeepStrictEqual } from 'node:util';
import { minute, second, shifted } from '../../../adapters/clock';
import type { Transaction } from '../../../db/database';
import type { Job } from '../../../jobs/worker';
import type { Context } from '../../../server/context';
import { referralByPhrase } from '../crisis/referral';
import { venues } from '../venues';
import type { Draft, ReplyRequest } from '../writing/types';
import { writeReply } from '../writing/writeReply';
import { findReplyRequest } from './briefing';
import { checkpoint, type Claim } from './checkpoint';
import { endWait } from './endWaits';
import { hearVoiceNotes } from './hearing';
import { replyTimerKind } from './waitQueue';
import {
  closeWait,
  countRewrite,
  findThreadOfWait,
  markBeingWritten,
  markFailing,
  type Wait,
} from './waitRepository';

const retries = { firstGapMs: 5 * second, longestGapMs: minute, giveUpAfterMs: 10 * minute };
const mostRewrites = 4;

/** What happens when a wait is up. The model writes between two transactions, never in one. */
export const replyJob: Job = {
  kind: replyTimerKind,
  concurrency: (ctx) => ctx.settings.modelConcurrency,

  async run(ctx, timer, signal) {
    const thread = await findThreadOfWait(ctx.db, timer.subjectId);
    if (!thread) return;
    const claim = { ...thread, timer };
    const request = await takeIn(ctx, claim, signal);
    if (!request || request instanceof Date) return request;

    let draft: Draft;
    try {
      draft = await writeReply(ctx, request, signal);
    } catch (err) {
      signal.throwIfAborted();
      ctx.log.warn({ err }, 'the model gave no reply');
      return checkpoint(ctx, claim, (tx, wait) => retryOrGiveUp(ctx, tx, wait));
    }
    return checkpoint(ctx, claim, (tx, wait) => deliver(ctx, tx, wait, request, draft));
  },
};

/** What there is to answer. Voice notes are listened to only once a reply is known to be allowed. */
async function takeIn(
  ctx: Context,
  claim: Claim,
  signal: AbortSignal,
): Promise<ReplyRequest | Date | void> {
  const read = (): Promise<ReplyRequest | Date | void> =>
    checkpoint(ctx, claim, (tx, wait) => begin(ctx, tx, wait));
  const request = await read();
  if (!request || request instanceof Date) return request;
  if (!request.unanswered.some((turn) => turn.unseen === 'voice note')) return request;

  await hearVoiceNotes(ctx, claim.id, signal);
  return read();
}

async function begin(ctx: Context, tx: Transaction, wait: Wait): Promise<ReplyRequest | void> {
  const [, request] = await Promise.all([
    closeWait(tx, wait),
    findReplyRequest(tx, wait, ctx.clock.now()),
  ]);
  if (!venues[wait.trigger].isLive || referralByPhrase(request)) return request;

  // The server that was writing has died, and the person should not pay for a late answer.
  if (wait.isBeingWritten) return endWait(ctx, tx, wait, { silence: 'model_unavailable' });
  await markBeingWritten(tx, wait.id);
  return request;
}

async function deliver(
  ctx: Context,
  tx: Transaction,
  wait: Wait,
  writtenFrom: ReplyRequest,
  draft: Draft,
): Promise<Date | void> {
  // A note or a message may have been taken back while the model wrote. A referral quotes neither.
  const current = await findReplyRequest(tx, wait, ctx.clock.now());
  if (!draft.referral && !isDeepStrictEqual(writtenFrom, current))
    return rewriteOrGiveUp(ctx, tx, wait);
  if (draft.text === null) return endWait(ctx, tx, wait, { silence: 'nothing_to_add' });

  tx.afterCommit(() => {
    const lateMs = ctx.clock.now().getTime() - Date.parse(wait.dueAt);
    ctx.metrics?.replyLateness.observe({ trigger: wait.trigger }, Math.max(lateMs, 0) / second);
  });
  return endWait(ctx, tx, wait, {
    outputMessageId: await venues[wait.trigger].store(ctx, tx, wait, draft.text),
    knowledgeIds: draft.knowledgeIds,
    promptKnowledgeIds: draft.promptKnowledgeIds,
    referral: draft.referral,
    needsYou: draft.needsOwner,
  });
}

/** Bounded, or a sender could keep the model writing by deleting a message each time. */
async function rewriteOrGiveUp(ctx: Context, tx: Transaction, wait: Wait): Promise<Date | void> {
  if (wait.rewrites >= mostRewrites) {
    return endWait(ctx, tx, wait, { silence: 'kept_changing', needsYou: true });
  }
  await countRewrite(tx, wait.id);
  return ctx.clock.now();
}

async function retryOrGiveUp(ctx: Context, tx: Transaction, wait: Wait): Promise<Date | void> {
  const now = ctx.clock.now();
  const failingForMs = wait.failingSince ? now.getTime() - Date.parse(wait.failingSince) : 0;
  if (!venues[wait.trigger].triesAgain || failingForMs >= retries.giveUpAfterMs) {
    return endWait(ctx, tx, wait, { silence: 'model_unavailable', needsYou: true });
  }
  if (!wait.failingSince) await markFailing(tx, wait.id, now);
  // Waiting as long again as it has been failing doubles each gap.
  return shifted(now, Math.min(Math.max(failingForMs, retries.firstGapMs), retries.longestGapMs));
}
