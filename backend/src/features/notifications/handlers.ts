import type { notificationRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import {
  countUnreadGroups,
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from './service';

export const notificationHandlers: HandlersOf<typeof notificationRoutes> = {
  listNotifications: (ctx, { userId, query }) => listNotifications(ctx, userId, query.cursor),
  countUnreadNotifications: (ctx, { userId }) => countUnreadGroups(ctx.db, userId, ctx.clock.now()),
  markNotificationsRead: (ctx, { userId, body }) => markNotificationsRead(ctx, userId, body.upTo),
  registerPushToken: (ctx, { sessionId, body }) => registerPushToken(ctx, sessionId, body.token),
};
