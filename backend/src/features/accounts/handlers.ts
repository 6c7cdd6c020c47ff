import type { accountRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { getAccount, updateAccount } from './service';
import { refreshSession, signOut } from './sessions';
import { requestCode, signIn } from './signIn';
import { signUp } from './signUp';

export const accountHandlers: HandlersOf<typeof accountRoutes> = {
  requestCode: (ctx, { body, request }) => requestCode(ctx, body.address, String(request.ip)),
  signIn: (ctx, { body, request }) => signIn(ctx, body, String(request.ip)),
  signUp: (ctx, { body }) => signUp(ctx, body),
  refresh: (ctx, { body }) => refreshSession(ctx, body.refreshToken),
  signOut: (ctx, { sessionId }) => signOut(ctx, sessionId),
  getMe: (ctx, { userId }) => getAccount(ctx, userId),
  updateMe: (ctx, { userId, body }) => updateAccount(ctx, userId, body),
};
