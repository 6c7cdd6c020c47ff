import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { theWait } from '../../support/thread';
import { newScene, privateWords } from './scene';

const app = useServer();

const fails = (request: Promise<unknown>, status: number) =>
  expect(request).rejects.toMatchObject({ status });

async function signUpAfterTrouble(address: string) {
  vi.spyOn(app.inbox.mail, 'send').mockImplementationOnce(async (mail) => {
    app.inbox.items.push({ by: 'mail', ...mail });
    throw Object.assign(new Error(`Rejected: ${mail.text}`), { response: mail.text });
  });
  await fails(app.call('requestCode', { body: { address } }), 502);
  const unsentCode = app.inbox.codeFor(address);
  await app.call('requestCode', { body: { address } });
  const code = app.inbox.codeFor(address);
  const { signUpToken } = await app.call('signIn', { body: { address, code } });
  await fails(app.call('signIn', { body: { address, code } }), 422);
  const body = { signUpToken, birthDate: '1990-01-01', handle: 'maya', displayName: 'Maya' };
  const maya = await app.phone(await app.call('signUp', { body }));
  return { maya, codes: [unsentCode, code], signUpToken };
}

test('the debug log of a whole story, failures included, holds no token, code or text', async () => {
  const address = 'maya@example.com';
  const { maya, codes, signUpToken } = await signUpAfterTrouble(address);
  const { me: owner, friend } = await newScene(app);
  const tokensOf = (person) => [person.accessToken, person.refreshToken];
  const secrets = [address, signUpToken, ...[maya, owner, friend].flatMap(tokensOf)];
  await maya.refresh();
  secrets.push(...tokensOf(maya));

  const chat = await maya.open(owner);
  for (const script of [
    { reply: privateWords },
    `{"reply": "${privateWords}`,
    () => JSON.parse('marigolds'),
  ]) {
    app.model.answer(script);
    await maya.send(chat, privateWords);
    await app.advance(theWait);
  }
  const message = await owner.send(chat, privateWords);
  await fails(maya.call('translateMessage', { params: { id: message.id } }), 502);
  await fails(maya.send(chat, privateWords.repeat(200)), 422);
  const headers = { 'content-type': 'application/json' };
  await maya.fetch('/posts', { method: 'POST', headers, body: `{"text": marigolds` });

  for (const table of ['messages', 'posts']) {
    await app.ctx.db.pool.query(
      `ALTER TABLE ${table} ADD CONSTRAINT outage CHECK (false) NOT VALID`,
    );
  }
  await fails(maya.send(chat, privateWords), 500);
  await fails(
    maya.call('createPost', { body: { clientId: randomUUID(), text: privateWords } }),
    500,
  );
  await maya.call('signOut');
  await fails(maya.call('getMe'), 401);

  const log = JSON.stringify(app.log.lines.map((line) => ({ ...line, pid: undefined })));
  app.log.drain();
  for (const failure of ['outage', 'SyntaxError']) expect(log).toContain(failure);
  for (const secret of [...secrets, 'marigolds', 'spare key']) expect(log).not.toContain(secret);
  for (const code of codes) expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});
