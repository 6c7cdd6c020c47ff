import { timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { day, second } from '../../adapters/clock';
import { perServer, type Context } from '../../server/context';
import { keyedHash } from '../accounts/keyedHash';

/** A file's link stays the same this long, so that phones can cache by it. */
const stableMs = day;
/** Even the last link of that span outlives a day offline. */
const shortestLifeMs = 2 * day;

function sign(ctx: Context, key: string, expires: number): string {
  return keyedHash(ctx, 'media link', key, String(expires)).toString('base64url', 0, 18);
}

const recentLinks = perServer(
  () => new LRUCache<string, { expires: number; link: string }>({ max: 20_000 }),
);

/** Whoever holds the link can fetch the file, so give it only to those who may see it. */
export function mediaLink(ctx: Context, key: string): string {
  const stableUntil = (Math.floor(ctx.clock.now().getTime() / stableMs) + 1) * stableMs;
  const expires = (stableUntil + shortestLifeMs) / second;
  const recent = recentLinks(ctx).get(key);
  if (recent?.expires === expires) return recent.link;

  const link = `${ctx.publicUrl}/media/${key}?expires=${expires}&signature=${sign(ctx, key, expires)}`;
  recentLinks(ctx).set(key, { expires, link });
  return link;
}

/** How much longer a link works: 0 if it has expired or was never ours. */
export function secondsLeft(ctx: Context, key: string, query: Record<string, unknown>): number {
  const expires = Number(query.expires);
  const expected = Buffer.from(sign(ctx, key, expires));
  const given = Buffer.from(String(query.signature));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? Math.max(0, Math.floor(expires - ctx.clock.now().getTime() / second)) : 0;
}
