import { EventEmitter } from 'node:events';
import { unreachable } from '@meanwhile/mobile/src/api/failure';
import type { Realtime, RealtimeObserver } from '@meanwhile/mobile/src/api/realtime';

/** The socket, in process. A test listens with `on(name, (payload, acknowledge) => …)`. */
export class Emitter extends EventEmitter implements Realtime {
  private isConnected = false;

  constructor(private readonly observer: RealtimeObserver) {
    super();
  }

  connect() {
    if (this.isConnected) return;
    this.isConnected = true;
    this.observer.onConnected();
  }

  disconnect() {
    this.isConnected = false;
    this.observer.onDisconnected();
  }

  request: Realtime['request'] = (name, payload) =>
    new Promise((acknowledge, reject) => {
      if (!this.isConnected || !this.emit(name, payload, acknowledge)) reject(unreachable());
    });

  notify: Realtime['notify'] = (name, payload) => {
    if (this.isConnected) this.emit(name, payload);
  };

  fromServer: RealtimeObserver['onEvent'] = (name, payload) => {
    if (this.isConnected) this.observer.onEvent(name, payload);
  };
}
