import type { walletRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { requestPayout } from './payouts';
import { addPurchase } from './purchases';
import { getEarnings, getWallet, listTransactions } from './statements';
import { receiveNotification } from './storeRefunds';

export const walletHandlers: HandlersOf<typeof walletRoutes> = {
  getWallet: (ctx, { userId }) => getWallet(ctx.db, userId),
  addPurchase: (ctx, { userId, body }) => addPurchase(ctx, userId, body.receipt),
  listTransactions: (ctx, { userId, query }) => listTransactions(ctx, userId, query.cursor),
  getEarnings: (ctx, { userId }) => getEarnings(ctx, userId),
  requestPayout: (ctx, { userId, body }) => requestPayout(ctx, userId, body.clientId),
  async receiveAppleNotification(ctx, { body }) {
    await receiveNotification(ctx, 'apple', body.signedPayload);
    return {};
  },
};
