import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  parseOrRefuse,
  Refusal,
  routes,
  type Route,
  type RouteAnswer,
  type RouteName,
  type RouteRequest,
} from '@meanwhile/contract';
import express, { type Request } from 'express';
import { Server } from 'socket.io';
import { onTestFinished } from 'vitest';

type Answers = {
  [Name in RouteName]?: (
    request: RouteRequest<Name>,
  ) => RouteAnswer<Name> | Promise<RouteAnswer<Name>>;
};

/** Thrown by an answer, it cuts the connection. */
export class LineCut extends Error {}

/** Serves the contract's routes with whatever a test answers. Its one rule is to want a token. */
export async function startMemoryServer() {
  const accessTokens = new Set<string>();
  const calls: RouteName[] = [];
  const answers: Answers = { refresh: issueTokens, signOut: () => undefined };

  function issueTokens() {
    const tokens = {
      accessToken: `access-${randomUUID()}`,
      refreshToken: `refresh-${randomUUID()}`,
    };
    accessTokens.add(tokens.accessToken);
    return tokens;
  }

  async function answer(name: RouteName, request: Request) {
    const route: Route = routes[name];
    const token = request.get('authorization')?.replace('Bearer ', '') ?? '';
    if (!route.isPublic && !accessTokens.has(token)) throw new Refusal('signed_out');
    if (!answers[name]) throw new Refusal('not_found');
    const [params, query, body] = (['params', 'query', 'body'] as const).map(
      (part) => route[part] && parseOrRefuse(route[part], request[part]),
    );
    const result = await answers[name]({ params, query, body } as never);
    return route.answer?.parse(result);
  }

  const app = express().use(express.json());
  for (const name of Object.keys(routes) as RouteName[]) {
    const { method, path } = routes[name];
    app[method.toLowerCase() as 'get'](path, async (request, response) => {
      calls.push(name);
      try {
        const result = await answer(name, request);
        response.status(result ? 200 : 204).json(result);
      } catch (error) {
        if (error instanceof Refusal) response.status(error.status).json({ error });
        else if (error instanceof LineCut) request.socket.destroy();
        else throw error;
      }
    });
  }

  const http = createServer(app);
  const io = new Server(http).use((socket, next) =>
    next(accessTokens.has(socket.handshake.auth.token) ? undefined : new Refusal('signed_out')),
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(async () => {
    const closed = io.close();
    http.closeAllConnections();
    await closed;
  });

  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    io,
    answers,
    issueTokens,
    expireAccessTokens: () => accessTokens.clear(),
    timesCalled: (name: RouteName) => calls.filter((call) => call === name).length,
  };
}

export const failing = (error: Error) => () => Promise.reject(error);
