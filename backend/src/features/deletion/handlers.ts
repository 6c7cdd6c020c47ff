import type { deletionRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { deleteOwnAccount } from './service';

export const deletionHandlers: HandlersOf<typeof deletionRoutes> = {
  deleteMe: (ctx, { userId, body }) => deleteOwnAccount(ctx, userId, body.handle),
};
