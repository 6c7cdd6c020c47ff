import { randomUUID } from 'node:crypto';
import { Refusal, type NewReport, type Report } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { onPostsDeleted } from '../agents/replies/commentThreads';
import { hideReportedMessage } from '../messages/reported';
import { announceNotifications } from '../notifications/notify';
import { lockRoot } from '../posts/repository';
import { lockPost, viewerOf } from '../posts/service';
import { copyHolds } from '../uploads/service';
import { ensureCase, findReport, insertReport } from './caseRepository';
import { takeSnapshot } from './snapshots';

/** To the Digital Self of a post's author, a comment that they report is as good as deleted. */
async function leaveCommentUnanswered(
  ctx: Context,
  tx: Transaction,
  reporterId: string,
  id: string,
): Promise<void> {
  const [root, comment] = await Promise.all([
    lockRoot(tx, id),
    lockPost(tx, reporterId, id, ctx.clock.now()),
  ]);
  if (comment && root?.authorId === reporterId) await onPostsDeleted(ctx, tx, [comment]);
}

export async function report(ctx: Context, reporterId: string, given: NewReport): Promise<Report> {
  const { targetKind, targetId } = given;
  const reporter = await viewerOf(ctx, reporterId);

  return ctx.db.transaction(async (tx) => {
    const [evidence, earlier] = await Promise.all([
      takeSnapshot(tx, reporter, given),
      findReport(tx, reporterId, targetId),
    ]);
    if (earlier) return earlier;
    if (!evidence) throw new Refusal('not_found');
    if (evidence.authorId === reporterId) throw new Refusal('not_yourself');

    const newId = randomUUID();
    const { id: caseId } = await ensureCase(tx, newId, { ...given, ...evidence }, reporter.now);
    if (caseId === newId) await copyHolds(tx, targetId, caseId);
    const stored = await insertReport(tx, { ...given, reporterId, caseId }, reporter.now);

    if (targetKind === 'message') await hideReportedMessage(ctx, tx, reporterId, targetId);
    if (targetKind === 'post') await leaveCommentUnanswered(ctx, tx, reporterId, targetId);
    announceNotifications(ctx, tx, [{ userId: reporterId }]);
    return stored;
  });
}
