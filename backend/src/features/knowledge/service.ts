import {
  limits,
  Refusal,
  storable,
  type KnowledgeItem,
  type RouteAnswer,
  type RouteRequest,
} from '@meanwhile/contract';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { reviseAgent } from '../agents/revision';
import { readUploadText } from '../documents/service';
import { mediaLink } from '../uploads/links';
import { attachUploads, releaseUploads, requireOwnUpload } from '../uploads/service';
import {
  deleteItem,
  findByClientId,
  findItem,
  insertItem,
  listItems,
  measureItems,
  updateDetails,
  updateText,
  type Details,
  type StoredItem,
} from './repository';
import { indexKnowledge } from './retrieval/embeddingJob';
import { toStoredText } from './storedText';
import { titleFrom } from './title';

function presentItem(ctx: Context, { fileKey, ...item }: StoredItem): KnowledgeItem {
  return { ...item, fileUrl: fileKey && mediaLink(ctx, fileKey) };
}

/** The owner's own title, or else the file's name, or else the first words. */
function naming(
  ownTitle: string,
  fileName: string,
  text: string,
): Pick<Details, 'title' | 'isTitleFromText'> {
  const title = ownTitle || storable(fileName.slice(0, limits.noteTitleLength));
  return {
    title: title || titleFrom(text.slice(0, limits.filePreviewLength)),
    isTitleFromText: !title,
  };
}

/** Holds under parallel writes, because each has the agent's lock from `reviseAgent`. */
async function refuseIfOverfull(tx: Transaction, ownerId: string): Promise<void> {
  const { items, bytes } = await measureItems(tx, ownerId);
  if (items > limits.knowledgeItems || bytes > limits.knowledgeBytes) {
    throw new Refusal('knowledge_full');
  }
}

export async function listKnowledge(
  ctx: Context,
  ownerId: string,
  { q, cursor }: RouteRequest<'listKnowledge'>['query'],
): Promise<RouteAnswer<'listKnowledge'>> {
  const [rows, usage] = await Promise.all([
    listItems(ctx.db, ownerId, q, readCursor(z.int(), cursor), limits.pageSize + 1),
    measureItems(ctx.db, ownerId),
  ]);
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return { ...mapPage(page, ({ position, ...item }) => presentItem(ctx, item)), usage };
}

export async function addKnowledge(
  ctx: Context,
  ownerId: string,
  body: RouteRequest<'addKnowledge'>['body'],
): Promise<KnowledgeItem> {
  const { name, text } =
    body.kind === 'file'
      ? await readUploadText(ctx, ownerId, body.uploadId)
      : { name: '', text: body.text };
  const content = { ...naming(body.title, name, text), ...(await toStoredText(ctx.db, text)) };

  return ctx.db.transaction(async (tx) => {
    const { agentId } = await reviseAgent(tx, ownerId);
    const addedBefore = body.clientId && (await findByClientId(tx, ownerId, body.clientId));
    if (addedBefore) return presentItem(ctx, addedBefore);

    // It may have been discarded while it was being read.
    if (body.kind === 'file') await requireOwnUpload(tx, ownerId, body.uploadId, 'uploadId');
    const fields = { ...body, ...content, agentId };
    const item = await insertItem(tx, fields, ctx.clock.now());
    if (body.kind === 'file') {
      await attachUploads(tx, ownerId, [body.uploadId], item.id, 'uploadId');
    }
    await refuseIfOverfull(tx, ownerId);
    await indexKnowledge(ctx, tx, item.id);
    return presentItem(ctx, item);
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
    const stored = await findItem(tx, agentId, id);
    if (!stored) throw new Refusal('not_found');

    if (stored.kind === 'file' && changes.text !== undefined) {
      const message = 'A file’s text can’t be edited. Add the file again instead.';
      throw new Refusal('invalid_value', { field: 'text', message });
    }

    const edited = { ...stored, ...changes };
    const isStillUnnamed = stored.isTitleFromText && edited.title === stored.title;
    const upload = stored.uploadId
      ? await requireOwnUpload(tx, ownerId, stored.uploadId, 'id')
      : undefined;
    const named = naming(isStillUnnamed ? '' : edited.title, upload?.name ?? '', edited.text);
    if (edited.text !== stored.text) await updateText(tx, id, await toStoredText(tx, edited.text));
    const item = await updateDetails(tx, id, { ...edited, ...named });
    await refuseIfOverfull(tx, ownerId);
    await indexKnowledge(ctx, tx, item.id);
    return presentItem(ctx, item);
  });
}

export function deleteKnowledge(ctx: Context, ownerId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { agentId } = await reviseAgent(tx, ownerId);
    const deleted = await deleteItem(tx, agentId, id);
    if (!deleted) throw new Refusal('not_found');
    if (deleted.uploadId) await releaseUploads(ctx, tx, id);
  });
}
