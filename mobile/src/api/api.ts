import type { Page, RouteAnswer, RouteInput, RouteName } from '@meanwhile/contract';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from './failure';
import type { Services } from './services';

const DAY_SECONDS = 24 * 60 * 60;

/** Features add their endpoints with `api.enhanceEndpoints({addTagTypes}).injectEndpoints(…)`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // What was read stays for offline use. A screen shows it at once, and asks again behind it.
  keepUnusedDataFor: DAY_SECONDS,
  refetchOnMountOrArgChange: true,
  // A block or a report outdates these across features.
  tagTypes: ['People', 'Notifications'],
  endpoints: () => ({}),
});

type Outcome<Data> = { data: Data } | { error: Failure };

/** Turns a promise into what a `queryFn` returns. */
export function outcomeOf<Data>(request: Promise<Data>): Promise<Outcome<Data>> {
  return request.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toFailure(error) }),
  );
}

/** `build.query({...fromRoute('getProfile', (id: string) => ({params: {id}})), providesTags})` */
export function fromRoute<Name extends RouteName, Arg = void>(
  name: Name,
  ...[toInput]: keyof RouteInput<Name> extends never ? [] : [(arg: Arg) => RouteInput<Name>]
): { queryFn(arg: Arg, context: { extra: unknown }): Promise<Outcome<RouteAnswer<Name>>> } {
  return {
    queryFn: (arg, { extra }) =>
      outcomeOf((extra as Services).http.call(name, toInput?.(arg) ?? ({} as RouteInput<Name>))),
  };
}

/** The `infiniteQueryOptions` of every list. Send `cursor: pageParam ?? undefined`. */
export const byCursor = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};
