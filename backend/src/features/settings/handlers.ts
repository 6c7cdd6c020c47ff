import type { settingsRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { listBlocked, listCloseFriends } from '../people/tieLists';
import { getNotificationChoices, getOperator, setNotificationChoice } from './service';

export const settingsHandlers: HandlersOf<typeof settingsRoutes> = {
  listBlocked: (ctx, { userId, query }) => listBlocked(ctx, userId, query.cursor),
  listCloseFriends: (ctx, { userId, query }) => listCloseFriends(ctx, userId, query.cursor),
  getNotificationChoices: (ctx, { userId }) => getNotificationChoices(ctx, userId),
  setNotificationChoice: (ctx, { userId, body }) => setNotificationChoice(ctx, userId, body),
  getOperator: (ctx) => Promise.resolve(getOperator(ctx)),
};
