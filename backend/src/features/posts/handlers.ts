import type { postRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { setHighlight } from '../stories/highlights';
import {
  createPost,
  deletePost,
  getPost,
  hidePost,
  listReplies,
  react,
  unhidePost,
  unreact,
} from './service';

export const postHandlers: HandlersOf<typeof postRoutes> = {
  createPost: (ctx, { userId, body }) => createPost(ctx, userId, body),
  getPost: (ctx, { userId, params }) => getPost(ctx, userId, params.id),
  updatePost: (ctx, { userId, params, body }) =>
    setHighlight(ctx, userId, params.id, body.isHighlight),
  deletePost: (ctx, { userId, params }) => deletePost(ctx, userId, params.id),
  listReplies: (ctx, { userId, params, query }) =>
    listReplies(ctx, userId, params.id, query.cursor),
  react: (ctx, { userId, params }) => react(ctx, userId, params.id, params.kind),
  unreact: (ctx, { userId, params }) => unreact(ctx, userId, params.id, params.kind),
  hidePost: (ctx, { userId, params }) => hidePost(ctx, userId, params.id),
  unhidePost: (ctx, { userId, params }) => unhidePost(ctx, userId, params.id),
};
