import { once } from 'node:events';
import { request } from 'node:http';
import { get } from 'node:https';
import { json } from 'node:stream/consumers';
import { sql } from '@meanwhile/backend/src/db/database';
import { limits, Refusal } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { bytesOf, upload } from '../api/uploads/steps';
import { Caller } from '../support/caller';
import { TestPerson } from '../support/person';
import { metricsOf } from '../support/production';
import { usualReply } from '../support/scriptedModel';
import { threadBetween } from '../support/thread';
import { useDeployment } from './support/deployment';

const { servers, nginx, accounts, inbox } = await useDeployment();
const allLogs = () => [nginx.logs(), ...servers.map((server) => server.output())].join('\n');

/** Announces an upload of this size, sends its first byte, and waits for the answer. */
async function beginUpload(bytes: number) {
  const headers = { 'content-length': bytes };
  const sending = request(`${nginx.url}/uploads`, { method: 'POST', headers });
  sending.write('-');
  const [response] = await once(sending, 'response');
  return json(response).finally(() => sending.destroy());
}

test('two servers that start together migrate once, and serve over TLS', async () => {
  const names = await accounts.db.rows<{ name: string }>(sql`SELECT name FROM migrations`);
  expect(new Set(names.map(({ name }) => name)).size).toBe(names.length);

  const [response] = await once(
    get(`${nginx.tlsUrl}/health`, { ca: nginx.certificate }),
    'response',
  );
  expect(await json(response)).toEqual({ status: 'ready' });
});

test('a person signs up by emailed code and connects, and no log holds their secrets', async () => {
  const address = 'maya@example.com';
  const stranger = new Caller(nginx.url);
  await stranger.call('requestCode', { body: { address } });
  const code = inbox.codeFor(address);
  const { signUpToken } = await stranger.call('signIn', { body: { address, code } });
  const body = { signUpToken, birthDate: '1995-04-23', handle: 'maya', displayName: 'Maya' };
  const maya = new TestPerson(nginx.url, await stranger.call('signUp', { body }));
  await maya.connect();

  expect(await maya.call('getMe')).toMatchObject({ handle: 'maya' });
  await expect.poll(allLogs).toMatch(/"path":"\/me".*"route":"\/me","status":200/s);
  for (const secret of [address, signUpToken, maya.accessToken, maya.refreshToken]) {
    expect(allLogs()).not.toContain(secret);
  }
});

test('a Digital Self answers once, with its owner on one server and the visitor on the other', async () => {
  const { owner, visitor, ask, replies } = await threadBetween(
    await accounts.owner(servers[0].url),
    await accounts.person(servers[1].url),
  );
  const question = await ask();
  await expect.poll(() => owner.events('message:new')).toMatchObject([{ id: question.id }]);
  expect(await metricsOf(servers[0])).toContain('meanwhile_timers_waiting{kind="agent_reply"} 1');

  // A production server keeps the system's time, so the wait is shortened instead.
  await accounts.db.run(sql`
    WITH waits AS (UPDATE agent_waits SET due_at = now() RETURNING id)
    UPDATE timers SET due_at = now() WHERE subject_id IN (TABLE waits)`);

  const reply = expect.objectContaining({ body: usualReply, byAgent: true });
  await expect.poll(() => visitor.events('message:new')).toContainEqual(reply);
  await expect.poll(() => owner.events('message:new')).toContainEqual(reply);
  expect(await replies()).toHaveLength(1);

  const metrics = (await Promise.all(servers.map(metricsOf))).join('\n');
  expect(metrics).toMatch(/^meanwhile_reply_lateness_seconds_count\{.+\} 1$/m);
  expect(metrics).toContain('meanwhile_model_seconds_count{model="chat"} 1');
  expect((await fetch(`${nginx.url}/metrics`)).status).toBe(404);
});

test('the largest upload comes back whole', async () => {
  const content = Buffer.alloc(limits.uploadBytes, 'Mugs and bowls.\n');
  const { url } = await upload(await accounts.person(nginx.url), content, 'large.txt');
  expect((await bytesOf(await fetch(url))).equals(content)).toBe(true);
});

test('an upload is streamed, so it is refused before it has all been sent', async () => {
  expect(await beginUpload(limits.uploadBytes)).toMatchObject({ error: { code: 'signed_out' } });
  expect(await beginUpload(2 * limits.uploadBytes)).toEqual({
    error: new Refusal('upload_too_large').toJSON(),
  });
});

test('one server is enough, and no log holds a signed link, even when both are gone', async () => {
  const { url } = await upload(await accounts.person(nginx.url), 'Mugs', 'note.txt');

  expect(await servers[0].stop()).toMatchObject({ code: 0 });
  for (let turn = 0; turn < 4; turn++) expect(await (await fetch(url)).text()).toBe('Mugs');
  expect((await accounts.person(nginx.url)).socket.connected).toBe(true);

  expect(await servers[1].stop()).toMatchObject({ code: 0 });
  expect((await fetch(url)).status).toBe(502);
  const { pathname, search } = new URL(url);
  await expect.poll(allLogs).toContain(`"path":"${pathname}","status":"502"`);
  for (const part of search.slice(1).split('&')) expect(allLogs()).not.toContain(part);
});
