import { minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { askForCode, signInByCode } from './steps';

const app = useServer();

const signIn = (address, code) => app.call('signIn', { body: { address, code } });
const outcome = (address, code) =>
  signIn(address, code).then(
    () => 'accepted',
    (refusal) => refusal.code,
  );
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test.each([
  ['mail', 'maya@example.com', ' MAYA@example.com', 'Maya@Example.com '],
  ['sms', '+447700900123', '0044 7700-900123', '+44 (0)7700 900 123'],
])('a code by %s signs in, however the address is typed', async (by, address, asked, typed) => {
  const { user } = await app.signUp({ address });
  const session = await signIn(typed, await askForCode(app, asked));

  expect(app.inbox.items.at(-1)).toMatchObject({ by, to: address });
  expect(await app.withToken(session.accessToken).call('getMe')).toEqual(user);
});

test('a code may be typed with a space, in the digits of any script', async () => {
  const code = await askForCode(app, 'amal@example.com');
  const typed = `${code.slice(0, 3)} ${code.slice(3)}`.replace(
    /\d/g,
    (digit) => '٠١٢٣٤٥٦٧٨٩'[digit],
  );
  expect(await signIn('amal@example.com', typed)).toEqual({ signUpToken: expect.any(String) });
});

test('a number without its country code is told so', async () => {
  await expect(askForCode(app, '(415) 555-0132')).rejects.toMatchObject({
    status: 422,
    field: 'address',
    message: expect.stringContaining('country code'),
  });
});

test('a wrong code is refused beside the field, and the right one still works', async () => {
  const code = await askForCode(app, 'typo@example.com');
  await expect(signIn('typo@example.com', otherThan(code))).rejects.toMatchObject({
    status: 422,
    code: 'code_invalid',
    field: 'code',
  });
  expect(await outcome('someone.else@example.com', code)).toBe('code_expired');
  expect(await outcome('typo@example.com', code)).toBe('accepted');
});

test('a code works once, even when sent several times together', async () => {
  const code = await askForCode(app, 'once@example.com');
  const outcomes = await Promise.all([1, 2, 3].map(() => outcome('once@example.com', code)));
  expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired']);
});

test('thirty guesses together get five tries, and then only a new code works', async () => {
  const address = 'guessed@example.com';
  const code = await askForCode(app, address);
  const outcomes = await Promise.all(
    Array.from({ length: 30 }, () => outcome(address, otherThan(code))),
  );

  expect(outcomes.filter((each) => each === 'code_invalid')).toHaveLength(5);
  expect(await outcome(address, code)).toBe('code_expired');
  expect(await outcome(address, await askForCode(app, address))).toBe('accepted');
});

test('a code lasts ten minutes, and its row is then cleared away', async () => {
  const early = await askForCode(app, 'early@example.com');
  const late = await askForCode(app, 'late@example.com');
  await app.advance(10 * minute - 1);
  expect(await outcome('early@example.com', early)).toBe('accepted');
  await app.advance(1);
  expect(await outcome('late@example.com', late)).toBe('code_expired');

  await askForCode(app, 'next@example.com');
  expect(await app.ctx.db.rows(sql`SELECT tries FROM sign_in_codes`)).toHaveLength(1);
});

test('neither the code nor the address is stored as it is', async () => {
  const code = await askForCode(app, 'private@example.com');
  const rows = await app.ctx.db.rows(sql`SELECT * FROM sign_in_codes`);
  const stored = rows.flatMap(Object.values).join();
  expect(stored).not.toContain(code);
  expect(stored).not.toContain('private');
});

test('a failed delivery is reported, logs no secret, and leaves the last code working', async () => {
  const code = await askForCode(app, 'bounce@example.com');
  vi.spyOn(app.inbox.mail, 'send').mockImplementationOnce(async ({ to, text }) => {
    throw new Error(`Could not send "${text}" to ${to}`);
  });

  await expect(askForCode(app, 'bounce@example.com')).rejects.toMatchObject({
    status: 502,
    code: 'code_not_sent',
    field: 'address',
  });
  const { reason } = app.log.lines.find((line) => line.msg === 'sign-in code not sent');
  expect(reason).not.toMatch(/bounce|\d{6}/);
  expect(await outcome('bounce@example.com', code)).toBe('accepted');
});

test('a banned person is told so', async () => {
  const { id, address } = await app.signUp();
  await app.ctx.db.run(sql`UPDATE users SET status = 'banned' WHERE id = ${id}`);
  await expect(signInByCode(app, address)).rejects.toMatchObject({
    status: 403,
    code: 'account_banned',
  });
});
