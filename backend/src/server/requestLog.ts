import type { RequestHandler } from 'express';
import { second } from '../adapters/clock';
import type { Context } from './context';

/** nginx's status for a caller who hung up first. */
const hungUp = 499;

/** One line for each request. It names the route's pattern, so nothing that a caller sent is in it. */
export function logRequests({ log, metrics }: Context): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const ms = performance.now() - startedAt;
      const { method } = request;
      const route = request.route ? `${request.baseUrl ?? ''}${request.route.path}` : 'none';
      const status = response.headersSent ? response.statusCode : hungUp;
      log.info({ method, route, status, ms: Math.round(ms) }, 'request');
      metrics?.requestTime.observe({ method, route, status }, ms / second);
    });
    next();
  };
}
