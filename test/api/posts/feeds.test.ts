import { hour } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { roundSize } from '@meanwhile/backend/src/features/feeds/candidateRepository';
import { rowsAtOnce } from '@meanwhile/backend/src/features/feeds/sharing';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { feed, idsOf, on, post, react, reply, setStatus, unreact } from './steps';

const app = useServer();
const signUp = (count) => Promise.all(Array.from({ length: count }, () => app.signUp()));
const postMany = (author, count) => Promise.all(Array.from({ length: count }, () => post(author)));
const clearPosts = () => app.ctx.db.run(sql`UPDATE posts SET deleted_at = created_at`);
beforeEach(clearPosts);

test('a post is in Following once, for as long as someone followed shares it', async () => {
  const [reader, author, ...fans] = await signUp(5);
  const subject = await post(author);
  for (const fan of fans) {
    await reader.call('follow', on(fan));
    await react(fan, subject, 'repost');
  }
  expect(await feed(reader)).toMatchObject([
    { id: subject.id, repostOfId: subject.id, repostedBy: { id: fans[0].id } },
  ]);
  await unreact(fans[0], subject, 'repost');
  await reader.call('unfollow', on(fans[1]));
  expect(await feed(reader)).toMatchObject([{ repostedBy: { id: fans[2].id } }]);
  await setStatus(app, fans[2], 'banned');
  expect(await feed(reader)).toEqual([]);
  await reader.call('follow', on(author));
  expect(await feed(reader)).toMatchObject([{ repostOfId: null, repostedBy: null }]);
});

test('follows and posts at the same moment miss nothing', async () => {
  const [author, ...readers] = await signUp(9);
  await Promise.all(readers.flatMap((reader) => [post(author), reader.call('follow', on(author))]));
  for (const reader of readers) expect(await feed(reader)).toHaveLength(readers.length);
});

test('a large audience and a long history are delivered and cleared in batches', async () => {
  const [author, reader] = await signUp(2);
  const { db } = app.ctx;
  const many = 2 * rowsAtOnce + 1;
  const earlier = app.clock.in(-hour);
  await db.run(sql`
    WITH fan AS (
      INSERT INTO users (handle, display_name, birth_date, created_at)
      SELECT 'fan' || n, 'Fan', '1990-01-01', ${earlier} FROM generate_series(1, ${many}) n RETURNING *
    ), followed AS (
      INSERT INTO follows (follower_id, followee_id, created_at) SELECT id, ${author.id}, created_at FROM fan
    ), post AS (
      INSERT INTO posts (client_id, author_id, text, created_at)
      SELECT id, ${author.id}, 'Old news', created_at FROM fan RETURNING id, author_id, created_at)
    INSERT INTO shares (post_id, sharer_id, created_at) SELECT * FROM post`);
  const subject = await post(author);
  await reader.call('follow', on(author));
  await app.settle();
  const delivered = await db.one(sql`
    SELECT count(*) FILTER (WHERE post_id = ${subject.id}) AS readers,
      count(*) FILTER (WHERE reader_id = ${reader.id}) AS posts FROM timelines`);
  expect(delivered).toEqual({ readers: many + 2, posts: many + 1 });

  const rowsAfter = async (...calls) => {
    for (const name of calls) await reader.call(name, on(author));
    await app.settle();
    return (await db.rows(sql`SELECT FROM timelines WHERE reader_id = ${reader.id}`)).length;
  };
  expect(await rowsAfter('unfollow', 'follow')).toBe(many + 1);
  expect(await rowsAfter('unfollow')).toBe(0);
});

test('For you weighs recency, engagement and whom your people follow', async () => {
  const [reader, friend, ...authors] = await signUp(6);
  await reader.call('follow', on(friend));
  await friend.call('follow', on(authors[1]));
  const old = await post(authors[3]);
  await react(friend, old, 'like');
  await app.advance(12 * hour);
  const [liked, vouched, plain] = [
    await post(authors[0]),
    await post(authors[1]),
    await post(authors[2]),
  ];
  for (const author of authors) await react(author, liked, 'like');
  expect(idsOf(await feed(reader, 'forYou'))).toEqual(idsOf([liked, vouched, plain, old]));
});

test('a newcomer’s For you is not filled by one busy author', async () => {
  const [newcomer, busy, ...others] = await signUp(4);
  for (const other of others) await post(other);
  await postMany(busy, 70);
  const items = await feed(newcomer, 'forYou');
  expect(new Set(items.slice(0, 3).map((item) => item.authorId)).size).toBe(3);
  expect(items).toHaveLength(72);
});

test('paging keeps its order, with no repeat or hole, whatever arrives between pages', () => {
  const step = fc.record({
    act: fc.constantFrom('post', 'post', 'post', 'like', 'repost', 'unlike', 'unrepost'),
    who: fc.nat(2),
    which: fc.nat(),
    laterMs: fc.constantFrom(0, 0, 1000),
  });
  const steps = (minLength, maxLength) => fc.array(step, { minLength, maxLength, size: 'max' });

  async function story(history, arrivals) {
    const [reader, ...people] = await signUp(4);
    for (const person of people) await reader.call('follow', on(person));
    const posts = [await post(people[0])];
    async function play(played) {
      for (const { act, who, which, laterMs } of played) {
        app.clock.set(app.clock.in(laterMs));
        const toggle = act.startsWith('un') ? unreact : react;
        if (act === 'post') posts.unshift(await post(people[who]));
        else await toggle(people[who], posts[which % posts.length], act.replace(/^un/, ''));
      }
    }
    const disturb = () => play(arrivals.splice(0, 6));
    await play(history);

    const newestFirst = idsOf(posts);
    expect(idsOf(await feed(reader, 'following', disturb))).toEqual(newestFirst);
    const ranked = idsOf(await feed(reader, 'forYou'));
    expect(ranked.toSorted()).toEqual(idsOf(posts).sort());
    const disturbed = idsOf(await feed(reader, 'forYou', disturb));
    expect(disturbed.slice(0, roundSize)).toEqual(ranked.slice(0, roundSize));
    expect(disturbed.sort()).toEqual(ranked.sort());
  }
  return fc.assert(fc.asyncProperty(steps(60, 220), steps(48, 48), story).afterEach(clearPosts), {
    seed: 5,
    numRuns: 4,
    endOnFailure: true,
  });
}, 60_000);

test('a page costs a fixed number of queries, sign-in included', async () => {
  const [reader, author] = await signUp(2);
  await reader.call('follow', on(author));
  const subject = await post(author);
  async function queriesOf(route, input?) {
    const query = vi.spyOn(app.ctx.db.pool, 'query');
    await reader.call(route, input);
    const { length } = query.mock.calls.filter(([{ text }]) => !text.includes('UPDATE timers'));
    query.mockRestore();
    return length;
  }
  const costs = async () => ({
    following: await queriesOf('getFeed'),
    forYou: await queriesOf('getFeed', { query: { tab: 'forYou' } }),
    saved: await queriesOf('listSavedPosts'),
    profile: await queriesOf('listUserPosts', on(author)),
    replies: await queriesOf('listReplies', on(subject)),
  });
  const pinned = { following: 2, forYou: 3, saved: 2, profile: 4, replies: 4 };
  expect(await costs()).toEqual(pinned);
  const more = await postMany(author, 25);
  await Promise.all(more.flatMap((each) => [react(reader, each, 'save'), reply(reader, subject)]));
  expect(await costs()).toEqual(pinned);

  await Promise.all(more.map((each) => reply(reader, each)));
  expect(await costs()).toEqual(pinned);
  await reader.call('block', on(await app.signUp()));
  expect(await costs()).toEqual({ following: 4, forYou: 5, saved: 4, profile: 6, replies: 6 });
});

test.each(['following', 'forYou'])('%s refuses a cursor that is not its own', async (tab) => {
  const reader = await app.signUp();
  for (const key of ['nonsense', '["0000-01-01T00:00:00Z",1]', '{"queue":[1.5]}']) {
    const query = { tab, cursor: Buffer.from(key).toString('base64url') };
    await expect(reader.call('getFeed', { query })).rejects.toMatchObject({
      status: 422,
      field: 'cursor',
    });
  }
});
