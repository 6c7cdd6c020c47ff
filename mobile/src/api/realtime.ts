import type {
  ClientEventName,
  EventAnswer,
  EventInput,
  ServerEventName,
  ServerEvents,
} from '@meanwhile/contract';

export interface Realtime {
  /** Connects, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Waits for the acknowledgement. Rejects with `RequestFailed`, at once if not connected. */
  request<Name extends ClientEventName>(
    name: Name,
    payload: EventInput<Name>,
  ): Promise<EventAnswer<Name>>;
  /** For what is worthless if late, such as typing. Dropped if not connected. */
  notify<Name extends ClientEventName>(name: Name, payload: EventInput<Name>): void;
}

export interface RealtimeObserver {
  onConnected(): void;
  onDisconnected(): void;
  /** An attempt to connect did not reach the server. */
  onUnreachable(): void;
  onEvent<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]): void;
}
