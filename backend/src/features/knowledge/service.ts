import {
  limits,
  Refusal,
  type KnowledgeItem,
  type Page,
  type RouteRequest,
} from '@meanwhile/contract';
import { z } from 'zod';
import { estimateTokens } from '../../adapters/model/tokens';
import type { Transaction } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { reviseAgent } from '../agents/revision';
import {
  deleteItem,
  findByClientId,
  findContent,
  insertItem,
  listItems,
  measureItems,
  updateItem,
  type Content,
} from './repository';
import { titleFrom } from './title';

function contentOf({
  title,
  text,
  audience,
}: Pick<Content, 'title' | 'text' | 'audience'>): Content {
  return {
    title: title || titleFrom(text),
    isTitleFromText: !title,
    text,
    audience,
    tokens: estimateTokens(text),
  };
}

/** Holds under parallel writes, because each has the agent's lock from `reviseAgent`. */
async function refuseIfOverfull(tx: Transaction, agentId: string): Promise<void> {
  const { items, bytes } = await measureItems(tx, agentId);
  if (items > limits.knowledgeItems || bytes > limits.knowledgeBytes) {
    throw new Refusal('knowledge_full');
  }
}

export async function listKnowledge(
  ctx: Context,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<KnowledgeItem>> {
  const rows = await listItems(ctx.db, ownerId, readCursor(z.int(), cursor), limits.pageSize + 1);
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return mapPage(page, ({ position, ...item }) => item);
}

export function addKnowledge(
  ctx: Context,
  ownerId: string,
  { kind, clientId, ...note }: RouteRequest<'addKnowledge'>['body'],
): Promise<KnowledgeItem> {
  return ctx.db.transaction(async (tx) => {
    const { agentId } = await reviseAgent(tx, ownerId);
    const addedBefore = clientId && (await findByClientId(tx, agentId, clientId));
    if (addedBefore) return addedBefore;

    const fields = { agentId, clientId, kind, ...contentOf(note) };
    const item = await insertItem(tx, fields, ctx.clock.now());
    await refuseIfOverfull(tx, agentId);
    return item;
  });
}

export function updateKnowledge(
  ctx: Context,
  ownerId: string,
  id: string,
  changes: RouteRequest<'updateKnowledge'>['body'],
): Promise<KnowledgeItem> {
  return ctx.db.transaction(async (tx) => {
    const { agentId } = await reviseAgent(tx, ownerId);
    const stored = await findContent(tx, agentId, id);
    if (!stored) throw new Refusal('not_found');

    const note = { ...stored, ...changes };
    const isStillUnnamed = stored.isTitleFromText && note.title === stored.title;
    const item = await updateItem(
      tx,
      id,
      contentOf(isStillUnnamed ? { ...note, title: '' } : note),
    );
    await refuseIfOverfull(tx, agentId);
    return item;
  });
}

export function deleteKnowledge(ctx: Context, ownerId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { agentId } = await reviseAgent(tx, ownerId);
    if (!(await deleteItem(tx, agentId, id))) throw new Refusal('not_found');
  });
}
