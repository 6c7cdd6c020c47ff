import {
  pathTo,
  routes,
  type RefusalBody,
  type Route,
  type RouteAnswer,
  type RouteName,
} from '@meanwhile/contract';
import { deepStrictEqual } from 'node:assert';
import { request } from 'undici';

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

  private get credentials(): Record<string, string> {
    return this.accessToken ? { authorization: `Bearer ${this.accessToken}` } : {};
  }

  /** For what the contract would not let a caller send. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { ...init.headers, ...this.credentials };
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
    const isForm = body instanceof FormData;

    // The tests make tens of thousands of calls, and `fetch` costs as much as answering one.
    const response = await request(new URL(`${pathTo(name, params)}?${search}`, this.url), {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: { ...this.credentials, ...(!isForm && { 'content-type': 'application/json' }) },
    });
    const text = await response.body.text();
    const received = response.statusCode === 204 ? undefined : JSON.parse(text);
    if (response.statusCode >= 300) throw refused(response.statusCode, received.error);
    deepStrictEqual(received, answer?.parse(received));
    return received;
  }
}
