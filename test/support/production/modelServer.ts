import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { outputText } from '../scriptedModel';

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

const completion = JSON.stringify({
  choices: [{ finish_reason: 'stop', message: { content: outputText({}) } }],
});

/** An OpenAI-compatible server on loopback, which gives `usualReply` after `delayMs`. */
export async function startModelServer({ delayMs = 0 } = {}) {
  const open = new Set<ServerResponse>();
  let held: ServerResponse[] | undefined;

  function answer(response: ServerResponse): void {
    response.setHeader('content-type', 'application/json').end(completion);
  }

  const http = createServer((request, response) => {
    request.resume().on('end', () => {
      open.add(response.on('close', () => open.delete(response)));
      model.calls++;
      model.mostAtOnce = Math.max(model.mostAtOnce, open.size);
      if (held) held.push(response);
      else if (model.delayMs > 0) setTimeout(answer, model.delayMs, response).unref();
      else answer(response);
    });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const model = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/v1`,
    /** May be changed at any time. */
    delayMs,
    calls: 0,
    mostAtOnce: 0,
    /** Calls whose caller still waits for the answer. */
    get waiting(): number {
      return open.size;
    },
    /** New calls get no answer until `release`. */
    hang(): void {
      held ??= [];
    },
    release(): void {
      held?.forEach(answer);
      held = undefined;
    },
    async stop(): Promise<void> {
      http.close().closeAllConnections();
      await once(http, 'close');
    },
  };
  return model;
}
