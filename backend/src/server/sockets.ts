import type { IncomingMessage } from 'node:http';
import {
  allowanceOfEvent,
  clientEvents,
  parseOrRefuse,
  Refusal,
  type ClientEvent,
  type ClientEventName,
} from '@meanwhile/contract';
import type { Server, Socket } from 'socket.io';
import { authenticate } from '../features/accounts/sessions';
import type { Context } from './context';
import { eventHandlers } from './features';
import type { Caller, SocketCaller } from './handlerTypes';
import { identify } from './identify';
import { networkOf } from './network';
import { toRefusal } from './toRefusal';
import { trafficOf } from './traffic';

type AnyHandler = (ctx: Context, caller: SocketCaller, payload: unknown) => Promise<object>;

function tokenOf(socket: Socket): string {
  const { token } = socket.handshake.auth;
  return typeof token === 'string' ? token : '';
}

function isClientEvent(name: string): name is ClientEventName {
  return Object.hasOwn(clientEvents, name);
}

async function admit(ctx: Context, socket: Socket): Promise<Caller> {
  const network = networkOf(socket.request, ctx.settings.trustedProxies);
  await ctx.rateLimiter.spend('handshakes', network);
  const caller = await identify(ctx, tokenOf(socket), network);
  await ctx.rateLimiter.spend('connections', caller.userId);
  return caller;
}

async function answer(
  ctx: Context,
  caller: SocketCaller,
  name: string,
  payload: unknown,
): Promise<object> {
  try {
    const isKnown = isClientEvent(name);
    await ctx.rateLimiter.spend(isKnown ? allowanceOfEvent(name) : 'events', caller.userId);
    if (!isKnown) throw new Refusal('not_found');
    const event: ClientEvent = clientEvents[name];
    return await (eventHandlers[name] as AnyHandler)(
      ctx,
      caller,
      parseOrRefuse(event.payload, payload),
    );
  } catch (error) {
    return { error: toRefusal(error, ctx.log).toJSON() };
  }
}

function welcome(ctx: Context, socket: Socket): void {
  const caller: SocketCaller = { ...socket.data, socketId: socket.id };
  void socket.join([caller.userId, caller.sessionId]);
  // A sign-out since the handshake found this socket in no room, and so left it open.
  authenticate(ctx, tokenOf(socket)).catch(() => socket.disconnect(true));

  socket.onAny(async (name: string, ...sent: unknown[]) => {
    // Left unacknowledged, so the phone sends it again to the next server.
    if (ctx.stopping.aborted) return;
    trafficOf(ctx).begin();
    const result = await answer(ctx, caller, name, sent[0]);
    const acknowledge = sent.at(-1);
    if (typeof acknowledge === 'function') acknowledge(result);
    trafficOf(ctx).end();
  });
  socket.emit('clock', { now: ctx.clock.now().toISOString() });
}

export function acceptSockets(io: Server, ctx: Context): void {
  // Socket.IO takes its requests before Express does, and a connection need never send a handshake.
  io.engine.use((request: IncomingMessage, _response: unknown, next: (error?: Error) => void) => {
    const network = networkOf(request, ctx.settings.trustedProxies);
    ctx.rateLimiter.spend('traffic', network).then(() => next(), next);
  });
  io.use((socket, next) => {
    admit(ctx, socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const refusal = toRefusal(error, ctx.log);
        next(Object.assign(refusal, { data: refusal.toJSON() }));
      },
    );
  });
  io.on('connection', (socket) => welcome(ctx, socket));
}
