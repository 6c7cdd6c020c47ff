import type { hubRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { chatWithAgent } from './chat';
import { getAgentDetails, rateAgent, searchAgents } from './service';

export const hubHandlers: HandlersOf<typeof hubRoutes> = {
  searchAgents: (ctx, { userId, query }) => searchAgents(ctx, userId, query),
  getAgent: (ctx, { userId, params }) => getAgentDetails(ctx, userId, params.id),
  chatWithAgent: (ctx, { userId, params, body }) => chatWithAgent(ctx, userId, params.id, body),
  rateAgent: (ctx, { userId, params, body }) => rateAgent(ctx, userId, params.id, body.stars),
};
