import type { ServerEventName, ServerEvents } from '@meanwhile/contract';
import { createAction, type ActionCreatorWithPayload } from '@reduxjs/toolkit';

/** The action for one of the server's events: `actionCreator: serverEvent('message:new')`. */
export function serverEvent<Name extends ServerEventName>(
  name: Name,
): NoInfer<ActionCreatorWithPayload<ServerEvents[Name]>> {
  return createAction(`server/${name}`, (payload: ServerEvents[Name]) => ({ payload }));
}
