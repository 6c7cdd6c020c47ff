import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';
import { z } from 'zod';
import type { api } from './api';
import { failedWith } from './failure';

/** Raise this when the shape of a cached answer changes. Older caches are then dropped. */
const VERSION = 6;

/** Endpoints whose answer may be withdrawn, and must not show again from an old copy. */
const neverKept = new Set(['greet', 'listCases', 'listDecisions']);

export const cacheBounds = { queries: 150, pages: 2, characters: 600_000 };

type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];

/** By endpoint: how to shorten an answer that grows without pages. */
type Trimmers = Record<string, (data: never) => unknown>;

const pagedData = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function firstPagesOf(data: unknown): unknown {
  const { data: paged } = pagedData.safeParse(data);
  if (!paged) return data;
  return {
    pages: paged.pages.slice(0, cacheBounds.pages),
    pageParams: paged.pageParams.slice(0, cacheBounds.pages),
  };
}

/** The latest answers that fit. A failed refetch keeps its last data, unless the thing is gone. */
function worthKeeping(queries: Queries, trimmers: Trimmers): Record<string, unknown> {
  const latestFirst = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined && !neverKept.has(query.endpointName))
    .filter(([, query]) => !failedWith(query?.error, 'not_found'))
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
    .slice(0, cacheBounds.queries);

  const kept: Record<string, unknown> = {};
  let room = cacheBounds.characters;
  for (const [key, query] of latestFirst) {
    const trim = trimmers[query?.endpointName ?? ''] ?? firstPagesOf;
    const data = trim(query?.data as never);
    const entry = { ...query, data, status: QueryStatus.fulfilled, error: undefined };
    const size = key.length + JSON.stringify(entry).length;
    if (size > room) continue;
    room -= size;
    kept[key] = entry;
  }
  return kept;
}

export function offlineCache(trimmers: Trimmers): Omit<PersistConfig<ApiState>, 'storage'> {
  const shorten = (queries: Queries): unknown => worthKeeping(queries, trimmers);
  return {
    key: 'cache',
    version: VERSION,
    whitelist: ['queries'],
    throttle: 500,
    transforms: [createTransform(shorten, null, { whitelist: ['queries'] })],
    migrate: async (saved) => (saved?._persist.version === VERSION ? saved : undefined),
  };
}
