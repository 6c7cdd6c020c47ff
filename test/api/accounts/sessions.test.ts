import { day, minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { signInByCode } from './steps';

const app = useServer();
const signedOut = { status: 401, code: 'signed_out' };

const refresh = ({ refreshToken }) => app.call('refresh', { body: { refreshToken } });
const getMe = ({ accessToken }) => app.withToken(accessToken).call('getMe');
const tokenRows = ({ id }) =>
  app.ctx.db.rows(sql`
    SELECT session_tokens.* FROM session_tokens JOIN sessions ON id = session_id WHERE user_id = ${id}`);

test('each token is good for its own use only, and neither is stored as it is', async () => {
  const maya = await app.signUp();
  for (const accessToken of [undefined, 'nonsense', maya.refreshToken]) {
    await expect(getMe({ accessToken })).rejects.toMatchObject(signedOut);
  }
  await expect(refresh({ refreshToken: maya.accessToken })).rejects.toMatchObject(signedOut);

  const stored = (await tokenRows(maya)).flatMap(Object.values).join();
  expect(stored).not.toContain(maya.accessToken);
  expect(stored).not.toContain(maya.refreshToken);
});

test('an access token lasts 15 minutes, and a refresh gives a new pair', async () => {
  const maya = await app.signUp();
  await app.advance(15 * minute - 1);
  expect(await getMe(maya)).toEqual(maya.user);
  await app.advance(1);
  await expect(getMe(maya)).rejects.toMatchObject(signedOut);

  const renewed = await refresh(maya);
  expect(renewed.refreshToken).not.toBe(maya.refreshToken);
  expect(await getMe(renewed)).toEqual(maya.user);
});

test.each([0, 1])('after two refreshes at once, the phone may keep answer %i', async (kept) => {
  const maya = await app.signUp();
  const answers = await Promise.all([refresh(maya), refresh(maya)]);
  expect(await Promise.all(answers.map(getMe))).toEqual([maya.user, maya.user]);

  await app.advance(day);
  expect(await getMe(await refresh(answers[kept]))).toEqual(maya.user);
});

test('a refresh whose answer was lost can be sent again', async () => {
  const maya = await app.signUp();
  await refresh(maya);
  await app.advance(minute - 1);
  expect(await getMe(await refresh(maya))).toEqual(maya.user);
});

test('a replaced token that comes back later ends that session and its socket', async () => {
  const maya = await app.signUp();
  const tablet = await signInByCode(app, maya.address);
  const renewed = await refresh(maya);
  await app.advance(minute);

  await expect(refresh(maya)).rejects.toMatchObject(signedOut);
  await expect(getMe(renewed)).rejects.toMatchObject(signedOut);
  await expect(refresh(renewed)).rejects.toMatchObject(signedOut);
  await expect.poll(() => maya.socket.connected).toBe(false);
  expect(await getMe(tablet)).toEqual(maya.user);
});

test('signing out ends this phone’s tokens and socket, and no other’s', async () => {
  const maya = await app.signUp();
  const tablet = await app.phone(await signInByCode(app, maya.address));
  await maya.call('signOut');

  await expect(getMe(maya)).rejects.toMatchObject(signedOut);
  await expect(refresh(maya)).rejects.toMatchObject(signedOut);
  await expect.poll(() => maya.socket.connected).toBe(false);
  await expect(maya.connect()).rejects.toMatchObject({ data: { code: 'signed_out' } });
  expect(await getMe(tablet)).toEqual(maya.user);
  expect(tablet.socket.connected).toBe(true);
});

test('a refresh that races a sign-out leaves no token behind', async () => {
  for (let round = 0; round < 10; round++) {
    const maya = await app.signUp();
    await Promise.allSettled([maya.call('signOut'), refresh(maya), refresh(maya)]);
    expect(await tokenRows(maya)).toEqual([]);
  }
});

test.each([
  ['banned', 'account_banned'],
  ['deleted', 'signed_out'],
])('the tokens of a %s account stop at once', async (status, code) => {
  const maya = await app.signUp();
  await app.ctx.db.run(sql`UPDATE users SET status = ${status} WHERE id = ${maya.id}`);
  await expect(getMe(maya)).rejects.toMatchObject(signedOut);
  await expect(refresh(maya)).rejects.toMatchObject({ code });
});

test('a session lives while it is used, and old rows are cleared away', async () => {
  const [regular, absent] = [await app.signUp(), await app.signUp()];
  for (let month = 0; month < 4; month++) {
    await app.advance(30 * day);
    await regular.refresh();
  }
  await expect(refresh(absent)).rejects.toMatchObject(signedOut);
  expect(await tokenRows(regular)).toHaveLength(2);

  await app.signUp();
  expect(await tokenRows(absent)).toEqual([]);
});
