import type { ServerEventName, ServerEvents } from '@meanwhile/contract';
import type { Server } from 'socket.io';
import type { Cluster } from './cluster';

export interface LiveEvents {
  /** Reaches every connected phone of these people, on any server. Call it after the commit. */
  tell<Name extends ServerEventName>(
    userIds: string[],
    name: Name,
    payload: ServerEvents[Name],
    exceptSocketId?: string,
  ): void;
  /** Whether any server that is still running holds this socket. True while there is no telling. */
  hasSocket(socketId: string): Promise<boolean>;
  /** Closes the sockets of a person or of one session. */
  disconnect(userOrSessionId: string): void;
}

/** Each socket is in two rooms, named by its user's id and its session's. */
export function createLiveEvents(io: Server, cluster: Cluster): LiveEvents {
  return {
    tell(userIds, name, payload, exceptSocketId) {
      // To Socket.IO, no room means everyone.
      if (userIds.length > 0)
        io.to(userIds)
          .except(exceptSocketId ?? [])
          .emit(name, payload);
    },
    hasSocket: async (id) => cluster.isOutOfTouch() || (await io.in(id).fetchSockets()).length > 0,
    disconnect(id) {
      // The adapter reaches even this server's own sockets through Redis, which may be away.
      io.local.in(id).disconnectSockets(true);
      io.in(id).disconnectSockets(true);
    },
  };
}
