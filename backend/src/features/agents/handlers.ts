import type {
  activityRoutes,
  agentRoutes,
  greetingRoutes,
  rehearsalRoutes,
  threadRoutes,
} from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { dismissNeedsYou, getAwaySummary, listActivity, markSummarySeen } from './activity/service';
import { deleteGreeting, greet } from './greetings/service';
import { rehearse } from './rehearsal';
import { listCommentThreads, requireCommentThread } from './replies/commentThreads';
import { handBack, replyNow, requireConversation, takeOver } from './replies/ownerControls';
import { getAgent, updateAgent } from './service';

export const agentHandlers: HandlersOf<
  typeof agentRoutes &
    typeof threadRoutes &
    typeof activityRoutes &
    typeof rehearsalRoutes &
    typeof greetingRoutes
> = {
  getMyAgent: (ctx, { userId }) => getAgent(ctx, userId),
  updateMyAgent: (ctx, { userId, body }) => updateAgent(ctx, userId, body),
  rehearse: (ctx, { userId, body }) => rehearse(ctx, userId, body),

  takeOver: async (ctx, { userId, params }) =>
    takeOver(ctx, await requireConversation(ctx, userId, params.id)),
  handBack: async (ctx, { userId, params }) =>
    handBack(ctx, await requireConversation(ctx, userId, params.id)),
  replyNow: async (ctx, { userId, params }) =>
    replyNow(ctx, await requireConversation(ctx, userId, params.id)),

  listCommentThreads: (ctx, { userId, params }) => listCommentThreads(ctx, userId, params.id),
  takeOverComments: async (ctx, { userId, params }) =>
    takeOver(ctx, await requireCommentThread(ctx, userId, params.id)),
  handBackComments: async (ctx, { userId, params }) =>
    handBack(ctx, await requireCommentThread(ctx, userId, params.id)),

  greet: (ctx, { userId, params }) => greet(ctx, { ownerId: params.id, personId: userId }),
  deleteGreeting: (ctx, { userId, params }) => deleteGreeting(ctx, userId, params.id),

  listActivity: (ctx, { userId, query }) => listActivity(ctx, userId, query.cursor),
  dismissNeedsYou: (ctx, { userId, params }) => dismissNeedsYou(ctx, userId, params.id),
  getAwaySummary: (ctx, { userId }) => getAwaySummary(ctx, userId),
  markSummarySeen: (ctx, { userId }) => markSummarySeen(ctx, userId),
};
