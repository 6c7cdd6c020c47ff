import { pushDelayMs } from '@meanwhile/backend/src/features/notifications/push/queue';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';

const send = vi.fn();
const app = useServer({ push: { send } });

test.each([
  ['es-MX', 'Tu código de acceso a Meanwhile'],
  ['pt', 'Your Meanwhile sign-in code'],
  [undefined, 'Your Meanwhile sign-in code'],
])('a phone in %s gets a mail titled “%s”', async (language, subject) => {
  await app.call('requestCode', { body: { address: `${language}@example.com`, language } });
  expect(app.inbox.items.at(-1)).toMatchObject({ subject });
});

test('a Spanish code fits one SMS', async () => {
  await app.call('requestCode', { body: { address: '+34612345678', language: 'es' } });
  const { text } = app.inbox.items.at(-1);
  expect(text).toMatch(/^\d{6} es tu código/);
  expect(text.length).toBeLessThanOrEqual(70);
});

test('a Digital Self is first named in its owner’s language', async () => {
  const ana = await app.signUp({ displayName: 'Ana Ruiz', language: 'es-419' });
  expect(await ana.call('getMyAgent')).toMatchObject({ name: 'Yo de Ana' });
});

test('a push is in the language that its reader has now', async () => {
  const [ana, robin] = await Promise.all([app.signUp(), app.signUp({ displayName: 'Robin' })]);
  await ana.call('registerPushToken', { body: { token: ana.id } });
  await ana.call('updateMe', { body: { language: 'es' } });
  await robin.call('follow', { params: { id: ana.id } });
  await app.advance(pushDelayMs);
  expect(send.mock.calls).toMatchObject([[[ana.id], { body: 'Robin empezó a seguirte' }]]);
});
