import type { AppThunk } from '../app/storeTypes';
import { api } from './api';

// RTK Query copies its subscriptions into the store half a second late.
const JUST_MOUNTED_MS = 1000;

type Endpoints = Record<string, { initiate(arg: unknown, options: object): AppThunk<unknown> }>;

/**
 * RTK Query's own `refetchOnReconnect` also drops every entry that is off screen, which would
 * empty the offline cache. A hook that catches up by itself passes `refetchOnReconnect: false`.
 */
export function refetchOnScreen(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const recently = Date.now() - JUST_MOUNTED_MS;
    // A read that is under way may have been answered before the socket was listening.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));

    const { queries, subscriptions } = getState().api;
    for (const [key, query] of Object.entries(queries)) {
      if (!query?.endpointName) continue;
      const watchers = Object.values(subscriptions[key] ?? {});
      const isWanted = watchers.length
        ? watchers.some((watcher) => watcher.refetchOnReconnect !== false)
        : (query.startedTimeStamp ?? 0) > recently;
      const endpoint = (api.endpoints as Endpoints)[query.endpointName];
      if (isWanted && endpoint) {
        dispatch(endpoint.initiate(query.originalArgs, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}
