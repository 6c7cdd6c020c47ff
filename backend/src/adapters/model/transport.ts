import { request, type Dispatcher } from 'undici';

/**
 * The `fetch` for a model's client. It reads each answer whole, at a fraction of the processor time
 * that Node's own `fetch` spends on web streams. It follows no redirect.
 */
export function transport(key: string | undefined): typeof fetch {
  return async (target, { method, headers, body, signal } = {}) => {
    // The client adds keys and headers from OPENAI_* variables, which are meant for another host.
    const proposed = new Headers(headers);
    const answer = await request(String(target), {
      method: method as Dispatcher.HttpMethod,
      headers: {
        accept: proposed.get('accept') ?? undefined,
        'content-type': proposed.get('content-type') ?? undefined,
        authorization: key && `Bearer ${key}`,
      },
      body: body as Dispatcher.RequestOptions['body'],
      signal,
    });
    return new Response(await answer.body.text(), {
      status: answer.statusCode,
      headers: Object.entries(answer.headers).map(([name, value]): [string, string] => [
        name,
        String(value),
      ]),
    });
  };
}
