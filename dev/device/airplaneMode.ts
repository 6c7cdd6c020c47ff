// A browser cannot take one frame offline, so this wraps each of the frame's ways to the network.
import { isOnline, network } from './network';

const cutters = new Set<() => void>();

network.subscribe((online) => {
  if (!online) for (const cut of cutters) cut();
});

function cutWhenOffline(connection: EventTarget, lastEvent: string, cut: () => void): void {
  cutters.add(cut);
  connection.addEventListener(lastEvent, () => cutters.delete(cut));
}

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    const fail = (): void => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (!isOnline()) return void setTimeout(fail);
    cutWhenOffline(this, 'loadend', fail);
    super.send(body);
  }
};

class RefusedSocket extends EventTarget {
  onerror?: (event: Event) => void;

  constructor() {
    super();
    this.addEventListener('error', (event) => this.onerror?.(event));
    setTimeout(() => this.dispatchEvent(new Event('error')));
  }

  close(): void {
    this.onerror = undefined;
  }
}

globalThis.WebSocket = new Proxy(WebSocket, {
  construct(RealSocket, [url, protocols]) {
    if (!isOnline()) return new RefusedSocket();
    const socket = new RealSocket(url, protocols);
    cutWhenOffline(socket, 'close', () => {
      // The console would complain of a send after closing, and of closing while connecting.
      socket.send = () => undefined;
      if (socket.readyState === socket.CONNECTING) socket.onopen = () => socket.close();
      else socket.close();
    });
    return socket;
  },
});

const realFetch = fetch;
globalThis.fetch = (input, options) => {
  const { origin } = new URL(input instanceof Request ? input.url : input, location.href);
  const staysOnThePhone = origin === location.origin;
  return isOnline() || staysOnThePhone
    ? realFetch(input, options)
    : Promise.reject(new TypeError('Network request failed'));
};
