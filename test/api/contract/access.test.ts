import { randomUUID } from 'node:crypto';
import { pathTo, routes } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { examplesOf } from './examples';
import { newScene, setRole } from './scene';
import { names, slotsOf, statusOf, withValue } from './walk';

const app = useServer();

/** These succeed with any id, and touch only what is the caller's own. */
const harmless = [
  'addKnowledge body.actionId',
  'block params.id',
  'createPost body.hiddenFrom.0',
  'greet params.id',
  'listCommentThreads params.id',
  'removeCloseFriend params.id',
  'unblock params.id',
  'unfollow params.id',
  'unhidePost params.id',
];

async function rowsNaming(ids: string[]) {
  const { pool } = app.ctx.db;
  const tables = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.rows.map(
    ({ tablename }) => `SELECT '${tablename}' || t::text AS line FROM "${tablename}" t`,
  );
  const all = selects.join(' UNION ALL ');
  return (
    await pool.query(`SELECT line FROM (${all}) lines WHERE line ~ $1 ORDER BY 1`, [ids.join('|')])
  ).rows;
}

test.each([undefined, 'nonsense'])(
  'with the token %s, only the public routes look at a request',
  async (token) => {
    const open = [];
    for (const [name, { method }] of Object.entries(routes)) {
      const path = pathTo(name, { id: randomUUID(), kind: 'like' });
      const headers = { 'content-type': 'application/json' };
      const body = method === 'GET' ? undefined : '{"broken';
      const { status } = await app.withToken(token).fetch(path, { method, headers, body });
      if (status !== 401) open.push(name);
    }
    expect(open).toEqual([
      'requestCode',
      'signIn',
      'signUp',
      'refresh',
      'receiveAppleNotification',
      'getOperator',
    ]);
  },
);

test.each([undefined, 'a\0b', 7, { length: 1 }])(
  'a socket is refused the token %j',
  async (token) => {
    await expect(app.phone({ user: {}, accessToken: token })).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  },
);

test('other people’s ids are refused as missing ones are, and their things stay untouched', async () => {
  const mine = await newScene(app);
  const theirs = await newScene(app);
  await setRole(app, mine.me, 'member');
  // A person and their Digital Self are private only to someone whom they block.
  const blocker = await app.owner();
  await blocker.call('block', { params: { id: mine.me.id } });
  const people = { user: blocker.id, agent: (await blocker.call('getMyAgent')).id };
  const foreign = { ...theirs.ids, ...people };
  const things = Object.keys(foreign).flatMap((kind) => (kind in people ? [] : foreign[kind]));
  await app.settle();
  const before = await rowsNaming(things);

  const accepted = new Set<string>();
  for (const name of names) {
    for (const example of examplesOf(name, mine)) {
      for (const { path, value } of slotsOf(example)) {
        const kind = Object.keys(mine.ids).find((key) => mine.ids[key] === value);
        if (!kind) continue;
        const place = `${name} ${path.join('.')}`;
        const statusWith = (id) => statusOf(mine.me, name, withValue(example, path, id));
        const status = await statusWith(foreign[kind]);
        if (![403, 404, 422].includes(status)) accepted.add(place);
        if (!(kind in people)) expect.soft(status, place).toBe(await statusWith(randomUUID()));
      }
    }
  }

  expect.soft([...accepted].sort()).toEqual(harmless);
  expect(await rowsNaming(things)).toEqual(before);
});
