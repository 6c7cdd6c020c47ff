import type { Server as HttpServer } from 'node:http';
import type { Socket } from 'node:net';
import type { Server } from 'socket.io';
import { second } from '../adapters/clock';
import type { Context } from './context';
import { trafficOf } from './traffic';

const goodbyeMs = second;

/** Answers with a function that stops listening, finishes what was taken, and then hangs up. */
export function prepareToClose(http: HttpServer, io: Server, ctx: Context): () => Promise<void> {
  const traffic = trafficOf(ctx);
  const answered = (): void => traffic.end();
  http.prependListener('request', (request, response) => {
    if (ctx.stopping.aborted) response.setHeader('Connection', 'close');
    // A long poll waits for news, and ends only with its socket.
    if (request.url?.startsWith(io.path())) return;
    traffic.begin();
    response.on('close', answered);
  });

  // Node's own `closeAllConnections` leaves out WebSockets.
  const connections = new Set<Socket>();
  function forget(this: Socket): void {
    connections.delete(this);
  }
  http.on('connection', (connection) => connections.add(connection.on('close', forget)));

  return async () => {
    const closed = new Promise((resolve) => http.close(resolve));
    await traffic.allAnswered();
    http.closeIdleConnections();
    // Unlike `io.close`, this first sends the acknowledgements that are still buffered.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    // A phone that has lost its network never returns the goodbye.
    const cutOff = setTimeout(() => connections.forEach((open) => open.destroy()), goodbyeMs);
    await closed;
    clearTimeout(cutOff);
  };
}
