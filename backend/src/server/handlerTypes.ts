import type {
  ClientEventName,
  EventAnswer,
  EventPayload,
  PublicRouteName,
  RouteAnswer,
  RouteName,
  RouteRequest,
} from '@meanwhile/contract';
import type { Request } from 'express';
import type { Context } from './context';

export interface Caller {
  userId: string;
  sessionId: string;
}

type Call<Name extends RouteName> = RouteRequest<Name> & {
  request: Request;
} & (Name extends PublicRouteName ? unknown : Caller);

export type RouteHandlers = {
  [Name in RouteName]: (ctx: Context, call: Call<Name>) => Promise<RouteAnswer<Name>>;
};

/** The handlers of one group of the contract's routes. */
export type HandlersOf<Group> = Pick<RouteHandlers, keyof Group & RouteName>;

export interface SocketCaller extends Caller {
  socketId: string;
}

export type EventHandlers = {
  [Name in ClientEventName]: (
    ctx: Context,
    caller: SocketCaller,
    payload: EventPayload<Name>,
  ) => Promise<EventAnswer<Name>>;
};
