import {
  pathTo,
  routes,
  type RefusalBody,
  type Route,
  type RouteAnswer,
  type RouteName,
} from '@meanwhile/contract';
import { deepStrictEqual } from 'node:assert';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function refused(status: number, refusal: RefusalBody): Error {
  return Object.assign(new Error(), { status }, refusal);
}

/** Calls the server over HTTP, with an access token or with none. */
export class Caller {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** For what the contract would not let a caller send. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.accessToken) headers.set('authorization', `Bearer ${this.accessToken}`);
    return fetch(new URL(path, this.url), { ...init, headers });
  }

  /**
   * Rejects with `{status, code, field}`, and also if the answer holds more or less than the
   * contract says. A `FormData` body is sent as multipart.
   */
  async call<Name extends RouteName>(name: Name, input: Input = {}): Promise<RouteAnswer<Name>> {
    const { method, answer }: Route = routes[name];
    const { params, query = {}, body } = input;
    const search = new URLSearchParams();
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined && value !== null) search.set(key, String(value));
    }
    const content =
      body instanceof FormData
        ? { body }
        : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };

    const response = await this.fetch(`${pathTo(name, params)}?${search}`, { method, ...content });
    const received = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw refused(response.status, received.error);
    deepStrictEqual(received, answer?.parse(received));
    return received;
  }
}
