import type { storyRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { listStories, markStorySeen } from './service';

export const storyHandlers: HandlersOf<typeof storyRoutes> = {
  listStories: (ctx, { userId, query }) => listStories(ctx, userId, query.cursor),
  markStorySeen: (ctx, { userId, params }) => markStorySeen(ctx, userId, params.id),
};
