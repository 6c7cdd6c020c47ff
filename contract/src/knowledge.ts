import { z } from 'zod';
import { audience, because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { byId, pageOf, paging, type Routes } from './route';

/** The last day on which an item may be used, as `YYYY-MM-DD`. */
const endsOn = z.iso
  .date(because('end_date_invalid'))
  .refine((date) => !date.startsWith('0000'), because('end_date_invalid'))
  .nullable();

export const noteFields = z.object({
  /** Left empty, a note is named after its first words, and a file after its name. */
  title: typedText(limits.noteTitleLength),
  text: typedText(limits.noteLength, 'note_too_long').min(1, because('text_missing')),
  audience,
  endsOn: endsOn.optional(),
});

export const knowledgeItem = z.object({
  id,
  agentId: id,
  kind: z.enum(['note', 'file']),
  title: z.string(),
  /** Of a file, only the first `limits.filePreviewLength` characters, except when it is added. */
  text: z.string(),
  /** The file as it was uploaded. Null for a note. */
  fileUrl: z.string().nullable(),
  /** The size of the whole text, which counts towards `limits.knowledgeBytes`. */
  bytes: z.int(),
  audience,
  endsOn,
  tokens: z.int(),
  createdAt: instant,
});
export type KnowledgeItem = z.infer<typeof knowledgeItem>;

/** Of all the owner's items, whatever the page or the search. */
const knowledgeUsage = z.object({ items: z.int(), bytes: z.int() });
export type KnowledgeUsage = z.infer<typeof knowledgeUsage>;

const newItem = z.object({
  clientId: id.optional(),
  title: noteFields.shape.title.default(''),
  audience: audience.default('public'),
  endsOn: endsOn.optional(),
});

export const knowledgeRoutes = {
  listKnowledge: {
    method: 'GET',
    path: '/me/agent/knowledge',
    summary: 'What your Digital Self knows, newest first. `q` searches titles and texts.',
    query: paging.extend({ q: typedText(limits.searchLength).default('') }),
    answer: pageOf(knowledgeItem).extend({ usage: knowledgeUsage }),
  },
  addKnowledge: {
    method: 'POST',
    path: '/me/agent/knowledge',
    summary: 'Teaches it a note, or the text of an uploaded document.',
    body: z.discriminatedUnion('kind', [
      newItem.extend({
        kind: z.literal('note'),
        text: noteFields.shape.text,
        /** The entry in Activity that it is the right answer to. */
        actionId: id.optional(),
      }),
      newItem.extend({ kind: z.literal('file'), uploadId: id }),
    ]),
    answer: knowledgeItem,
  },
  updateKnowledge: {
    method: 'PATCH',
    path: '/me/agent/knowledge/:id',
    summary: 'Edits an item, who may hear it, or until when. A file’s text cannot be edited.',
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
