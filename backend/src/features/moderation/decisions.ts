import { Refusal, type RouteRequest } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { letBackIn, shutOut } from '../accounts/shutOut';
import { endSuspension, findOwnerOf, suspendAgent } from '../agents/suspension';
import { removeReportedMessage } from '../messages/reported';
import { lockPost, removePost } from '../posts/service';
import { releaseUploads } from '../uploads/service';
import { closeCase, deleteReports, lockOpenCase, type StoredCase } from './caseRepository';
import { insertDecision } from './decisionRepository';
import { actionsFor, requireModerator } from './queue';
import { excerptOf } from './snapshots';

async function removeContent(
  ctx: Context,
  tx: Transaction,
  { targetKind, targetId, author }: StoredCase,
): Promise<void> {
  if (targetKind === 'message') await removeReportedMessage(ctx, tx, targetId);
  if (targetKind !== 'post') return;
  const post = await lockPost(tx, author.id, targetId, ctx.clock.now());
  if (post) await removePost(ctx, tx, post);
}

export function decideCase(
  ctx: Context,
  moderatorId: string,
  caseId: string,
  { action, reason }: RouteRequest<'decideCase'>['body'],
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await requireModerator(tx, moderatorId);
    const open = await lockOpenCase(tx, moderatorId, caseId);
    if (!open) throw new Refusal('not_found');
    if (!actionsFor(open).includes(action)) {
      throw new Refusal('invalid_value', {
        field: 'action',
        message: 'action: not one of this case’s actions.',
      });
    }

    const subjectId = open.author.id;
    if (action !== 'dismiss') await removeContent(ctx, tx, open);
    if (action === 'suspend_agent') await suspendAgent(ctx, tx, subjectId, reason);
    if (action === 'ban') await shutOut(ctx, tx, subjectId, 'banned', reason);

    await closeCase(tx, caseId, action === 'dismiss' ? 'dismissed' : 'actioned');
    await releaseUploads(ctx, tx, caseId);
    // People and Digital Selves go on changing, so they come back into view and can be reported anew.
    if (open.targetKind === 'user' || open.targetKind === 'agent') await deleteReports(tx, caseId);
    const content = { about: open.snapshot.kind, excerpt: excerptOf(open.snapshot) };
    await insertDecision(
      tx,
      { moderatorId, subjectId, action, reason, ...content },
      ctx.clock.now(),
    );
  });
}

export function liftBan(ctx: Context, moderatorId: string, subjectId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await requireModerator(tx, moderatorId);
    if (!(await letBackIn(tx, subjectId))) throw new Refusal('not_found');
    await insertDecision(tx, { moderatorId, subjectId, action: 'lift_ban' }, ctx.clock.now());
  });
}

export function restoreAgent(ctx: Context, moderatorId: string, agentId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await requireModerator(tx, moderatorId);
    const subjectId = await findOwnerOf(tx, agentId);
    if (subjectId === moderatorId) throw new Refusal('not_yourself');
    if (!subjectId || !(await endSuspension(ctx, tx, subjectId))) throw new Refusal('not_found');
    await insertDecision(tx, { moderatorId, subjectId, action: 'restore_agent' }, ctx.clock.now());
  });
}
