import {
  limits,
  Refusal,
  type AgentAction,
  type AwaySummary,
  type Page,
} from '@meanwhile/contract';
import { z } from 'zod';
import { mapPage, readCursor, toPage } from '../../../db/paging';
import type { Context } from '../../../server/context';
import { presentPerson } from '../../people/fragments';
import { clearNeedsYou } from '../replies/needsYou';
import { selectThreads } from '../replies/threadState';
import * as repository from './repository';

function present(
  ctx: Context,
  { position, person, ...action }: repository.StoredAction,
): AgentAction {
  return { ...action, person: person && presentPerson(ctx, person) };
}

export async function listActivity(
  ctx: Context,
  ownerId: string,
  cursor?: string,
): Promise<Page<AgentAction>> {
  const rows = await repository.findActions(ctx.db, ownerId, readCursor(z.int(), cursor));
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return mapPage(page, (row) => present(ctx, row));
}

export async function getAwaySummary(ctx: Context, ownerId: string): Promise<AwaySummary> {
  const [counts, needingOwner] = await Promise.all([
    repository.countActions(ctx.db, ownerId, ctx.clock.now()),
    repository.findActionsNeedingOwner(ctx.db, ownerId),
  ]);
  return { ...counts, needsYou: needingOwner.map((row) => present(ctx, row)) };
}

export function markSummarySeen(ctx: Context, ownerId: string): Promise<void> {
  return repository.markActionsSeen(ctx.db, ownerId);
}

export function dismissNeedsYou(ctx: Context, ownerId: string, actionId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const action = await repository.findThreadOfAction(tx, ownerId, actionId);
    if (!action) throw new Refusal('not_found');
    await clearNeedsYou(ctx, tx, selectThreads([{ ownerId, threadId: action.threadId }]));
  });
}
