import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../../server/context';

type Load<Value> = () => Promise<Value | undefined>;

// What an entry and a typed array take besides their contents.
const overheadBytes = { entry: 1024, array: 256 };

export function bytesOfArrays(holders: object[]): number {
  return holders
    .flatMap((holder) => Object.values(holder).filter(ArrayBuffer.isView))
    .reduce((sum, array) => sum + array.byteLength + overheadBytes.array, 0);
}

/** A cache for each server, bounded in bytes. Callers that miss together share one load. */
export function boundedCache<Value extends object>(
  megabytes: number,
  bytesOf: (value: Value) => number,
): (ctx: Context, key: string, load: Load<Value>) => Promise<Value | undefined> {
  const cacheOf = perServer(
    () =>
      new LRUCache<string, Value, Load<Value>>({
        maxSize: megabytes * 2 ** 20,
        sizeCalculation: (value) => bytesOf(value) + overheadBytes.entry,
        fetchMethod: (_key, _stale, { context: load }) => load(),
        // A load that is evicted before it ends still serves those who wait for it.
        ignoreFetchAbort: true,
      }),
  );
  return (ctx, key, load) => cacheOf(ctx).fetch(key, { context: load });
}
