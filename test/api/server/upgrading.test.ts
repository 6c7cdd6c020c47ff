import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { connectionOptions } from '@meanwhile/backend/src/db/connection';
import { sql } from '@meanwhile/backend/src/db/database';
import { startSession } from '@meanwhile/backend/src/features/accounts/sessions';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../support/database';
import { TestApp } from '../../support/testApp';
import { theWait } from '../../support/thread';

const releasedMigrations = 18;
const app = new TestApp({});

async function fillAsReleased(url: string): Promise<void> {
  const dbClient = new pg.Client(connectionOptions(url));
  await dbClient.connect();
  try {
    await runner({
      dbClient,
      dir: path.join(import.meta.dirname, '../../../backend/migrations'),
      direction: 'up',
      count: releasedMigrations,
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => undefined,
    });
    await dbClient.query(await readFile(new URL('releasedRows.sql', import.meta.url), 'utf8'));
  } finally {
    await dbClient.end();
  }
}

beforeAll(async () => {
  const released = await createTestDatabase();
  try {
    await fillAsReleased(released.url);
    await app.start(released.url);
  } finally {
    await released.drop();
  }
});
afterAll(() => app.stop());

function named(name: string): Promise<{ id: string }> {
  return app.ctx.db.one(sql`SELECT id(${name})`);
}

async function signedIn(name: string) {
  const { accessToken } = await startSession(app.ctx, app.ctx.db, (await named(name)).id);
  return app.withToken(accessToken);
}

test('a message that was waiting before the upgrade is answered once', async () => {
  const visitor = await signedIn('visitor');
  await app.advance(theWait);

  const { items } = await visitor.call('listMessages', { params: await named('chat') });
  expect(items).toMatchObject([
    { body: 'Open today?', gift: null },
    { byAgent: true, seq: 2 },
  ]);
});

test('old replies are counted only for those who may see them', async () => {
  const params = await named('post');
  const minor = await app.signUp({ birthDate: '2015-01-01' });
  const readers = [await app.signUp(), minor, await signedIn('visitor')];

  const posts = await Promise.all(readers.map((reader) => reader.call('getPost', { params })));
  expect(posts.map(({ counts }) => counts.replies)).toEqual([5, 4, 3]);
});

test('each old report gets an id of its own', async () => {
  const body = { targetKind: 'post', targetId: (await named('reported')).id };
  const first = await (await signedIn('visitor')).call('report', { body });
  const second = await (await signedIn('suspended')).call('report', { body });

  expect([first, second]).toMatchObject([{ reason: 'An advert' }, { reason: 'An advert' }]);
  expect(first.id).not.toBe(second.id);
});

test('an old case can be decided, and an old suspension’s note stays with moderators', async () => {
  const moderator = await signedIn('moderator');
  await moderator.call('decideCase', { params: await named('case'), body: { action: 'dismiss' } });

  expect((await moderator.call('listDecisions')).items).toMatchObject([
    { excerpt: { text: 'reported', mediaCount: 0 } },
    { excerpt: null, reason: 'Between us', isInForce: true },
  ]);
  expect(await (await signedIn('suspended')).call('getMyAgent')).toMatchObject({
    state: 'suspended',
    suspensionReason: '',
  });
});
