import { z } from 'zod';
import { audience, because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { byId, pageOf, paging, type Routes } from './route';

export const noteFields = z.object({
  /** Left empty, the note is named after its first words. */
  title: typedText(limits.noteTitleLength),
  text: typedText(limits.noteLength, 'note_too_long').min(1, because('text_missing')),
  audience,
});

export const knowledgeItem = z.object({
  id,
  agentId: id,
  kind: z.enum(['note']),
  title: z.string(),
  text: z.string(),
  audience,
  tokens: z.int(),
  createdAt: instant,
});
export type KnowledgeItem = z.infer<typeof knowledgeItem>;

export const knowledgeRoutes = {
  listKnowledge: {
    method: 'GET',
    path: '/me/agent/knowledge',
    summary: 'What your Digital Self knows, newest first.',
    query: paging,
    answer: pageOf(knowledgeItem),
  },
  addKnowledge: {
    method: 'POST',
    path: '/me/agent/knowledge',
    summary: 'Teaches it something.',
    body: noteFields.extend({
      kind: z.literal('note'),
      clientId: id.optional(),
      title: noteFields.shape.title.default(''),
      audience: audience.default('public'),
    }),
    answer: knowledgeItem,
  },
  updateKnowledge: {
    method: 'PATCH',
    path: '/me/agent/knowledge/:id',
    summary: 'Edits an item, or who may hear it.',
    params: byId,
    body: noteFields.partial(),
    answer: knowledgeItem,
  },
  deleteKnowledge: {
    method: 'DELETE',
    path: '/me/agent/knowledge/:id',
    summary: 'Makes it forget an item.',
    params: byId,
  },
} as const satisfies Routes;
