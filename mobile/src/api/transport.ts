import {
  pathTo,
  routes,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
} from '@meanwhile/contract';
import axios, { type AxiosError } from 'axios';
import { failedWith, refusalIn, unreachable } from './failure';

const TIMEOUT_MS = 15_000;
/** These wait for a file to be read, or for the model. */
const SLOW_TIMEOUTS_MS: Partial<Record<RouteName, number>> = {
  addKnowledge: 60_000,
  chatWithAgent: 150_000,
  transcribe: 150_000,
  rehearse: 150_000,
};
const READ_RETRY_DELAYS_MS = [300, 900];

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: string;
  }
}

export type Transport = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  accessToken?: string,
) => Promise<RouteAnswer<Name>>;

interface Parts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Sends one route's request. It knows nothing of sessions: see `createHttpClient`. */
export function createTransport(serverUrl: string, hasNetwork: () => boolean): Transport {
  const server = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

  server.interceptors.request.use((config) => {
    if (config.accessToken) config.headers.setAuthorization(`Bearer ${config.accessToken}`);
    return config;
  });
  server.interceptors.response.use(undefined, (error: AxiosError) => {
    throw refusalIn(error.response?.data);
  });

  const sendOnce: Transport = async (name, input, accessToken) => {
    if (!hasNetwork()) throw unreachable();
    const { method, answer }: Route = routes[name];
    const { params, query, body } = input as Parts;
    const url = pathTo(name, params);
    const { data } = await server.request({
      method,
      url,
      params: query,
      data: body,
      accessToken,
      timeout: SLOW_TIMEOUTS_MS[name],
    });
    // A Wi-Fi sign-in page answers every request with 200 and its own HTML.
    if (answer && typeof data !== 'object') throw unreachable();
    return data;
  };

  return async (name, input, accessToken) => {
    for (const delayMs of routes[name].method === 'GET' ? READ_RETRY_DELAYS_MS : []) {
      try {
        return await sendOnce(name, input, accessToken);
      } catch (error) {
        if (!hasNetwork() || !failedWith(error, 'unreachable', 'server_error')) throw error;
        await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
      }
    }
    return sendOnce(name, input, accessToken);
  };
}
