import type { Connect } from 'vite';

/** Tells the page where its server is. The answer waits until that server is ready. */
export function serverAddress(server: Promise<{ url: string }>): Connect.NextHandleFunction {
  return (request, response, next) => {
    if (request.url !== '/server.json') return next();
    server.then(
      ({ url }) => response.setHeader('content-type', 'application/json').end(JSON.stringify(url)),
      next,
    );
  };
}
