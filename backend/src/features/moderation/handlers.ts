import type { moderationRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { decideCase, liftBan, restoreAgent } from './decisions';
import { listCases, listDecisions } from './queue';
import { report } from './report';

export const moderationHandlers: HandlersOf<typeof moderationRoutes> = {
  report: (ctx, { userId, body }) => report(ctx, userId, body),
  listCases: (ctx, { userId, query }) => listCases(ctx, userId, query.cursor),
  decideCase: (ctx, { userId, params, body }) => decideCase(ctx, userId, params.id, body),
  liftBan: (ctx, { userId, params }) => liftBan(ctx, userId, params.id),
  restoreAgent: (ctx, { userId, params }) => restoreAgent(ctx, userId, params.id),
  listDecisions: (ctx, { userId, query }) => listDecisions(ctx, userId, query.cursor),
};
