import type { feedRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { getFeed, listMoments, listSavedPosts, listUserPosts } from './service';

export const feedHandlers: HandlersOf<typeof feedRoutes> = {
  getFeed: (ctx, { userId, query }) => getFeed(ctx, userId, query),
  listMoments: (ctx, { userId, query }) => listMoments(ctx, userId, query.cursor),
  listUserPosts: (ctx, { userId, params, query }) => listUserPosts(ctx, userId, params.id, query),
  listSavedPosts: (ctx, { userId, query }) => listSavedPosts(ctx, userId, query.cursor),
};
