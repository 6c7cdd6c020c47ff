import { sql } from '@meanwhile/backend/src/db/database';
import { limits } from '@meanwhile/contract';
import { expect, onTestFinished, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread } from '../../support/thread';

const app = useServer();

test('a socket needs a token, and is told the server’s time', async () => {
  const maya = await app.signUp();
  expect(await maya.events('clock')).toEqual([{ now: app.clock.in(0) }]);
  await expect(app.phone({ ...maya, accessToken: 'nonsense' })).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
});

test.each([
  ['broken JSON', '/conversations', '{"userId":', 422, 'invalid_value'],
  ['no body', '/conversations', undefined, 422, 'invalid_value'],
  [
    'too large a body',
    '/conversations',
    `["${'a'.repeat(limits.requestBytes)}"]`,
    413,
    'request_too_large',
  ],
  ['an unknown path', '/nowhere', '{}', 404, 'not_found'],
  ['a path that cannot be decoded', '/conversations/%E0%A4%A/reply-now', '{}', 404, 'not_found'],
])('a request with %s is refused in the usual form', async (_, path, body, status, code) => {
  const maya = await app.signUp();
  const response = await maya.fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ error: { code, message: expect.any(String) } });
});

test('a fault in the database is logged without the row, and described to nobody', async () => {
  const { db } = app.ctx;
  const { ask } = await newThread(app);
  await db.run(sql`ALTER TABLE messages ADD CONSTRAINT outage CHECK (body NOT LIKE '%diary%')`);
  onTestFinished(() => db.run(sql`ALTER TABLE messages DROP CONSTRAINT outage`));
  app.log.expectError('request failed');

  await expect(ask('Dear diary')).rejects.toMatchObject({
    code: 'server_error',
    message: expect.not.stringContaining('outage'),
  });
  expect(await ask()).toMatchObject({ seq: 1 });
  const log = JSON.stringify(app.log.lines);
  expect(log).toContain('outage');
  expect(log).not.toContain('Dear diary');
});
