import type { giftRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { getGift, listGiftTypes, sendGift } from './service';

export const giftHandlers: HandlersOf<typeof giftRoutes> = {
  listGiftTypes: (ctx) => listGiftTypes(ctx),
  sendGift: (ctx, { userId, body }) => sendGift(ctx, userId, body),
  getGift: (ctx, { userId, params }) => getGift(ctx, userId, params.id),
};
