import { io } from 'socket.io-client';
import type { Credentials } from './credentials';
import { refusalIn, unreachable } from './failure';
import type { Realtime, RealtimeObserver } from './realtime';

const ACKNOWLEDGE_WITHIN_MS = 10_000;
const BACKOFF_MS = { first: 500, longest: 10_000 };

interface RealtimeParts {
  serverUrl: string;
  credentials: Credentials;
  observer: RealtimeObserver;
}

export function createSocketRealtime({
  serverUrl,
  credentials,
  observer,
}: RealtimeParts): Realtime {
  let offeredToken: string | undefined;
  let refusedToken: string | undefined;
  let timesTurnedAway = 0;
  let comeback: ReturnType<typeof setTimeout> | undefined;

  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: BACKOFF_MS.first,
    reconnectionDelayMax: BACKOFF_MS.longest,
    auth: (offer) => void offerToken(offer),
  });

  async function offerToken(offer: (auth: object) => void): Promise<void> {
    const attempt = socket.io.engine;
    // If the refresh fails, the handshake goes without a token, is refused, and is tried again.
    const token = await credentials.renew(refusedToken).catch(() => undefined);
    if (attempt !== socket.io.engine) return;
    offeredToken = token;
    offer({ token });
  }

  // Socket.IO reconnects by itself, except after the server has turned it away.
  function comeBackWithNewToken(): void {
    refusedToken = offeredToken ?? refusedToken;
    const delayMs = Math.min(BACKOFF_MS.first * 2 ** timesTurnedAway++, BACKOFF_MS.longest);
    comeback = setTimeout(connect, delayMs);
  }

  function connect(): void {
    clearTimeout(comeback);
    if (!socket.active) socket.connect();
  }

  socket.onAny(observer.onEvent);
  socket.on('connect', () => {
    timesTurnedAway = 0;
    refusedToken = undefined;
    observer.onConnected();
  });
  socket.on('connect_error', () => {
    if (socket.active) observer.onUnreachable();
    else comeBackWithNewToken();
  });
  socket.on('disconnect', (reason) => {
    socket.sendBuffer = [];
    observer.onDisconnected();
    if (reason === 'io server disconnect') comeBackWithNewToken();
  });

  return {
    connect,

    disconnect() {
      clearTimeout(comeback);
      // Dropping the line first spares a goodbye over a network that may be gone.
      socket.io.engine?.close();
      socket.disconnect();
    },

    async request(name, payload) {
      if (!socket.connected) throw unreachable();
      const answer = await socket
        .timeout(ACKNOWLEDGE_WITHIN_MS)
        .emitWithAck<string>(name, payload)
        .catch(() => Promise.reject(unreachable()));
      if ('error' in answer) throw refusalIn(answer);
      return answer;
    },

    notify(name, payload) {
      if (socket.connected) socket.emit<string>(name, payload);
    },
  };
}
