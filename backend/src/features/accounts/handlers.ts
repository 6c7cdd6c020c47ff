import type { accountRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { getAccount, updateAccount } from './service';
import { refreshSession, signOut } from './sessions';
import { requestCode, signIn } from './signIn';
import { signUp } from './signUp';

export const accountHandlers: HandlersOf<typeof accountRoutes> = {
  requestCode: (ctx, { body }) => requestCode(ctx, body),
  signIn: (ctx, { body }) => signIn(ctx, body),
  signUp: (ctx, { body }) => signUp(ctx, body),
  refresh: (ctx, { body }) => refreshSession(ctx, body.refreshToken),
  signOut: (ctx, { sessionId }) => signOut(ctx, sessionId),
  getMe: (ctx, { userId }) => getAccount(ctx, userId),
  updateMe: (ctx, { userId, body }) => updateAccount(ctx, userId, body),
};
