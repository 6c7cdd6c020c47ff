import {
  caseAction,
  limits,
  Refusal,
  type CaseAction,
  type Decision,
  type ModerationCase,
  type Page,
} from '@meanwhile/contract';
import { z } from 'zod';
import type { Queries } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { getUser } from '../accounts/repository';
import { presentPerson } from '../people/fragments';
import { presentMedia } from '../uploads/service';
import { findOpenCases, type StoredCase } from './caseRepository';
import { findDecisions } from './decisionRepository';

export async function requireModerator(db: Queries, userId: string): Promise<void> {
  const { role } = await getUser(db, userId);
  if (role !== 'moderator') throw new Refusal('moderators_only');
}

export function actionsFor({
  targetKind,
  snapshot,
  isBanned,
  isSuspended,
}: StoredCase): CaseAction[] {
  const suits: Record<CaseAction, boolean> = {
    dismiss: true,
    remove: targetKind === 'post' || targetKind === 'message',
    ban: !isBanned,
    suspend_agent: snapshot.byAgent && !isSuspended,
  };
  return caseAction.options.filter((action) => suits[action]);
}

function presentCase(ctx: Context, stored: StoredCase): ModerationCase {
  const { position, isBanned, isSuspended, author, snapshot, ...facts } = stored;
  return {
    ...facts,
    author: presentPerson(ctx, author),
    snapshot: { ...snapshot, media: snapshot.media.map((media) => presentMedia(ctx, media)) },
    actions: actionsFor(stored),
  };
}

export async function listCases(
  ctx: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<ModerationCase>> {
  await requireModerator(ctx.db, moderatorId);
  const rows = await findOpenCases(ctx.db, moderatorId, readCursor(z.int(), cursor));
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return mapPage(page, (row) => presentCase(ctx, row));
}

export async function listDecisions(
  ctx: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<Decision>> {
  await requireModerator(ctx.db, moderatorId);
  const rows = await findDecisions(ctx.db, moderatorId, readCursor(z.int(), cursor));
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return mapPage(page, ({ position, moderator, subject, ...facts }) => ({
    ...facts,
    moderator: presentPerson(ctx, moderator),
    subject: presentPerson(ctx, subject),
  }));
}
