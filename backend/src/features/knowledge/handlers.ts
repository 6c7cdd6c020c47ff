import type { knowledgeRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { addKnowledge, deleteKnowledge, listKnowledge, updateKnowledge } from './service';

export const knowledgeHandlers: HandlersOf<typeof knowledgeRoutes> = {
  listKnowledge: (ctx, { userId, query }) => listKnowledge(ctx, userId, query),
  addKnowledge: (ctx, { userId, body }) => addKnowledge(ctx, userId, body),
  updateKnowledge: (ctx, { userId, params, body }) => updateKnowledge(ctx, userId, params.id, body),
  deleteKnowledge: (ctx, { userId, params }) => deleteKnowledge(ctx, userId, params.id),
};
