import type { callEvents, callRoutes } from '@meanwhile/contract';
import type { EventHandlers, HandlersOf } from '../../server/handlerTypes';
import { findIncomingCall, invite } from './invite';
import { iceServersFor } from './relay';
import { accept, decline, hangUp, passSignal, rejoin } from './service';

export const callHandlers: HandlersOf<typeof callRoutes> = {
  getIncomingCall: async (ctx, { userId }) => ({ call: await findIncomingCall(ctx, userId) }),
  getIceServers: async (ctx, { userId, params }) => ({
    iceServers: await iceServersFor(ctx, userId, params.id),
  }),
};

export const callEventHandlers: Pick<EventHandlers, keyof typeof callEvents> = {
  'call:invite': async (ctx, phone, payload) => ({ call: await invite(ctx, phone, payload) }),
  'call:accept': async (ctx, phone, { callId }) => ({ call: await accept(ctx, phone, callId) }),
  'call:rejoin': async (ctx, phone, { callId }) => ({ call: await rejoin(ctx, phone, callId) }),
  'call:decline': async (ctx, { userId }, { callId }) => ({
    call: await decline(ctx, userId, callId),
  }),
  'call:end': async (ctx, { userId }, { callId }) => ({ call: await hangUp(ctx, userId, callId) }),
  async 'call:signal'(ctx, phone, payload) {
    await passSignal(ctx, phone, payload);
    return {};
  },
};
