import {
  clientEvents,
  parseOrRefuse,
  type ClientEvent,
  type ClientEventName,
} from '@meanwhile/contract';
import type { Server, Socket } from 'socket.io';
import { authenticate } from '../features/accounts/sessions';
import type { Context } from './context';
import { eventHandlers } from './features';
import type { Caller, SocketCaller } from './handlerTypes';
import { toRefusal } from './toRefusal';

type AnyHandler = (ctx: Context, caller: SocketCaller, payload: unknown) => Promise<object>;

const eventsPerPerson = { name: 'events', times: 1200, seconds: 60 };

function callerOf(ctx: Context, socket: Socket): Promise<Caller> {
  const { token } = socket.handshake.auth;
  return authenticate(ctx, typeof token === 'string' ? token : '');
}

async function answer(
  ctx: Context,
  caller: SocketCaller,
  name: ClientEventName,
  payload: unknown,
): Promise<object> {
  try {
    await ctx.rateLimiter.spend(eventsPerPerson, caller.userId);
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
  callerOf(ctx, socket).catch(() => socket.disconnect(true));

  socket.onAny(async (name: string, ...sent: unknown[]) => {
    if (!Object.hasOwn(clientEvents, name)) return;
    const result = await answer(ctx, caller, name as ClientEventName, sent[0]);
    const acknowledge = sent.at(-1);
    if (typeof acknowledge === 'function') acknowledge(result);
  });
  socket.emit('clock', { now: ctx.clock.now().toISOString() });
}

export function acceptSockets(io: Server, ctx: Context): void {
  io.use((socket, next) => {
    callerOf(ctx, socket).then(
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
