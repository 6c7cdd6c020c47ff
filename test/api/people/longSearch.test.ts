import { sql } from '@meanwhile/backend/src/db/database';
import { beforeAll, expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';

const app = useServer();
const numbers = Array.from({ length: 900 }, (_, index) => 100 + index);
const isFollowed = (n: number) => n % 2 === 0;
// A dense run of matches, and then so few that no page can be filled from the nearest rows.
const matching = numbers.filter((n) => n < 150 || n % 17 === 0);
let viewer: TestPerson;

beforeAll(async () => {
  viewer = await app.signUp();
  await app.ctx.db.run(sql`
    WITH person AS (
      INSERT INTO users (handle, display_name, folded_name, birth_date, created_at)
      SELECT 'n' || n, 'Someone', CASE WHEN n = ANY (${matching}::int[]) THEN 'zoe' ELSE 'ann' END,
        '1990-01-01', ${app.clock.now()}
      FROM unnest(${numbers}::int[]) n RETURNING id, created_at, substr(handle, 2)::int AS n
    ), followed AS (
      INSERT INTO follows (follower_id, followee_id, created_at)
      SELECT ${viewer.id}, id, created_at FROM person WHERE n = ANY (${numbers.filter(isFollowed)}::int[]))
    INSERT INTO agents (owner_id, name, state, rating_sum, created_at)
    SELECT id, 'Guide', 'active', 1000 - n, created_at FROM person`);
});

async function found(route, q: string, cursor?: string) {
  const { items, nextCursor } = await viewer.call(route, { query: { q, cursor } });
  const page = items.map((item) => Number((item.owner ?? item).handle.slice(1)));
  return nextCursor ? [...page, ...(await found(route, q, nextCursor))] : page;
}

test.each(['z', 'zoe'])(
  'a search for %s pages through dense and sparse matches in order',
  async (q) => {
    const followedFirst = [
      ...matching.filter(isFollowed),
      ...matching.filter((n) => !isFollowed(n)),
    ];
    expect(await found('searchPeople', q)).toEqual(followedFirst);
    expect(await found('searchAgents', q)).toEqual(matching);
  },
);
