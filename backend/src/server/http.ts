import {
  allowanceOfRoute,
  limits,
  parseOrRefuse,
  Refusal,
  routes,
  type Route,
  type RouteName,
} from '@meanwhile/contract';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Router,
} from 'express';
import helmet from 'helmet';
import { mediaRouter } from '../features/uploads/mediaRouter';
import type { Context } from './context';
import { routeHandlers } from './features';
import { mountHealth } from './health';
import { identify } from './identify';
import { networkOf } from './network';
import { toRefusal } from './toRefusal';
import { trafficOf } from './traffic';

type AnyHandler = (ctx: Context, call: object) => Promise<unknown>;

function bearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function readParams(route: Route, request: Request): unknown {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new Refusal('not_found');
  return params?.data;
}

/** Comes first, so that a flood is turned away before it reaches the database. */
function countTraffic(ctx: Context): RequestHandler {
  return async (request, { locals }, next) => {
    locals.network = networkOf(request, ctx.settings.trustedProxies);
    await ctx.rateLimiter.spend('traffic', locals.network);
    next();
  };
}

/** Checks the token and the allowance, before any of the body is read. */
function admit(ctx: Context, name: RouteName): RequestHandler {
  const { isPublic }: Route = routes[name];
  const allowance = allowanceOfRoute(name);
  return async (request, { locals }, next) => {
    if (!isPublic) locals.caller = await identify(ctx, bearerToken(request), locals.network);
    await ctx.rateLimiter.spend(allowance, locals.caller?.userId ?? locals.network);
    next();
  };
}

function serve(ctx: Context, route: Route, handler: AnyHandler): RequestHandler {
  return async (request, response) => {
    // The work goes on even if the caller hangs up, so a stopping server waits for it too.
    trafficOf(ctx).begin();
    try {
      const answer = await handler(ctx, {
        ...response.locals.caller,
        request,
        params: readParams(route, request),
        query: route.query && parseOrRefuse(route.query, request.query),
        body: route.body && parseOrRefuse(route.body, request.body),
      });
      if (route.answer) response.json(answer);
      else response.status(204).end();
    } finally {
      trafficOf(ctx).end();
    }
  };
}

/** Express and its body parser mark the faults of a request with a 4xx status. */
function malformedRequest(error: Error & { statusCode?: number }): Refusal | undefined {
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error instanceof URIError) return new Refusal('not_found');
  if (error.statusCode === 400 || error.statusCode === 415) {
    return new Refusal('invalid_value', { message: 'The body is not JSON in UTF-8.' });
  }
  return undefined;
}

function answerFailure(ctx: Context): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const refusal = toRefusal(malformedRequest(error) ?? error, ctx.log);
    if (response.headersSent) return void response.destroy();
    if (refusal.retryAfterSec) response.set('Retry-After', String(refusal.retryAfterSec));
    response.status(refusal.status).json({ error: refusal });
  };
}

export function mountRoutes(app: Express, ctx: Context, ahead?: Router): void {
  app.set('trust proxy', ctx.settings.trustedProxies).set('etag', false);
  if (ahead) app.use(ahead);
  app.use(helmet(), countTraffic(ctx));

  mountHealth(app, ctx);
  app.use('/media', mediaRouter(ctx));

  const json = express.json({ limit: limits.requestBytes });
  for (const [name, route] of Object.entries<Route>(routes)) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    const handler = routeHandlers[name as RouteName] as AnyHandler;
    app[method](
      route.path,
      admit(ctx, name as RouteName),
      route.body ? [json] : [],
      serve(ctx, route, handler),
    );
  }

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(answerFailure(ctx));
}
