import type {
  activityRoutes,
  agentRoutes,
  rehearsalRoutes,
  threadRoutes,
} from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { dismissNeedsYou, getAwaySummary, listActivity, markSummarySeen } from './activity/service';
import { rehearse } from './rehearsal';
import { handBack, replyNow, takeOver } from './replies/ownerControls';
import { getAgent, updateAgent } from './service';

export const agentHandlers: HandlersOf<
  typeof agentRoutes & typeof threadRoutes & typeof activityRoutes & typeof rehearsalRoutes
> = {
  getMyAgent: (ctx, { userId }) => getAgent(ctx, userId),
  updateMyAgent: (ctx, { userId, body }) => updateAgent(ctx, userId, body),
  rehearse: (ctx, { userId, body }) => rehearse(ctx, userId, body),

  takeOver: (ctx, { userId, params }) => takeOver(ctx, { ownerId: userId, threadId: params.id }),
  handBack: (ctx, { userId, params }) => handBack(ctx, { ownerId: userId, threadId: params.id }),
  replyNow: (ctx, { userId, params }) => replyNow(ctx, { ownerId: userId, threadId: params.id }),

  listActivity: (ctx, { userId, query }) => listActivity(ctx, userId, query.cursor),
  dismissNeedsYou: (ctx, { userId, params }) => dismissNeedsYou(ctx, userId, params.id),
  getAwaySummary: (ctx, { userId }) => getAwaySummary(ctx, userId),
  markSummarySeen: (ctx, { userId }) => markSummarySeen(ctx, userId),
};
