import { minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { dumpDatabase, signInByCode } from './steps';

const app = useServer();
let newcomers = 0;

beforeEach(() => app.clock.set('2030-06-12T09:00Z'));

async function newcomer() {
  const handle = `newcomer${++newcomers}_`;
  const address = `${handle}@example.com`;
  const { signUpToken } = await signInByCode(app, address);
  const form = { signUpToken, handle, displayName: 'Maya Lin', birthDate: '1995-04-23' };
  return {
    handle,
    address,
    signUpToken,
    signUp: (typed = {}) => app.call('signUp', { body: { ...form, ...typed } }),
  };
}

test('makes a tidy account, a session and a draft Digital Self', async () => {
  const { signUp, address } = await newcomer();
  const { user, accessToken } = await signUp({
    handle: ' @Maya_Lin ',
    displayName: ' Maya \n Lin ',
    birthDate: '1996-02-29',
  });

  expect(user).toMatchObject({
    handle: 'maya_lin',
    displayName: 'Maya Lin',
    birthDate: '1996-02-29',
    isAdultConfirmed: false,
    role: 'member',
  });
  expect(await app.withToken(accessToken).call('getMyAgent')).toMatchObject({
    ownerId: user.id,
    state: 'draft',
  });
  expect(await signInByCode(app, address)).toMatchObject({ user });
  expect(await dumpDatabase(app)).toContain(address);
});

test('someone who turns 13 tomorrow is refused, and no row anywhere names them', async () => {
  const { signUp, handle } = await newcomer();
  await expect(signUp({ birthDate: '2017-06-13' })).rejects.toMatchObject({
    status: 422,
    code: 'under_age',
    field: 'birthDate',
  });
  expect(await dumpDatabase(app)).not.toContain(handle);
  expect(await app.ctx.db.rows(sql`SELECT tries FROM sign_in_codes`)).toEqual([]);
});

test('a 13th birthday starts where the person is', async () => {
  const { signUp } = await newcomer();
  const birthDate = '2017-06-12';
  await expect(signUp({ birthDate, timeZone: 'Pacific/Honolulu' })).rejects.toMatchObject({
    code: 'under_age',
  });
  expect(await signUp({ birthDate, timeZone: 'Asia/Tokyo' })).toMatchObject({
    user: { birthDate, timeZone: 'Asia/Tokyo' },
  });
});

test.each([
  ['birthDate', '2030-06-13', 'birth_date_invalid'],
  ['birthDate', '1900-01-01', 'birth_date_invalid'],
  ['birthDate', '0000-01-01', 'birth_date_invalid'],
  ['birthDate', '2001-02-29', 'birth_date_invalid'],
  ['birthDate', '1995-04-23T00:00:00Z', 'birth_date_invalid'],
  ['handle', 'no', 'handle_invalid'],
  ['handle', 'two words', 'handle_invalid'],
  ['displayName', '  ', 'name_missing'],
  ['displayName', '\u200b\u3164', 'name_missing'],
  ['displayName', 'x'.repeat(51), 'text_too_long'],
])('%s %j is refused as %s, and can be corrected', async (field, value, code) => {
  const { signUp, handle } = await newcomer();
  await expect(signUp({ [field]: value })).rejects.toMatchObject({ status: 422, code, field });
  expect(await signUp()).toMatchObject({ user: { handle } });
});

test('of two people who want one handle, one gets it', async () => {
  const rivals = [await newcomer(), await newcomer()];
  const results = await Promise.allSettled([
    rivals[0].signUp({ handle: 'wanted' }),
    rivals[1].signUp({ handle: 'WANTED' }),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, code: 'handle_taken', field: 'handle' } },
  ]);
});

test('a sign-up token is refused once used, when altered, and after half an hour', async () => {
  const [used, altered, slow] = [await newcomer(), await newcomer(), await newcomer()];
  const spent = { code: 'code_expired', field: 'signUpToken' };

  await used.signUp();
  await expect(used.signUp({ handle: 'second_account' })).rejects.toMatchObject(spent);

  const signUpToken = altered.signUpToken
    .split('.')
    .with(1, slow.signUpToken.split('.')[1])
    .join('.');
  await expect(altered.signUp({ signUpToken })).rejects.toMatchObject(spent);
  await expect(altered.signUp({ signUpToken: '' })).rejects.toMatchObject(spent);

  await app.advance(30 * minute);
  await expect(slow.signUp()).rejects.toMatchObject(spent);
});

test.each([
  ['Mars/Olympus_Mons', '09:00'],
  ['Factory', '09:00'],
  ['+0530', '09:00'],
  ['GMT+05:30', '09:00'],
  ['', '09:00'],
  ['Asia/Calcutta', '14:30'],
  ['america/new_york', '05:00'],
  ['CET', '11:00'],
])(
  'the time zone %j is stored as one that Intl and PostgreSQL both read as %s',
  async (typed, time) => {
    const { timeZone } = (await (await newcomer()).signUp({ timeZone: typed })).user;
    const now = app.clock.now();

    expect(now.toLocaleTimeString('sv', { timeZone, timeStyle: 'short' })).toBe(time);
    expect(
      await app.ctx.db.one(
        sql`SELECT to_char(${now}::timestamptz AT TIME ZONE ${timeZone}, 'HH24:MI') AS time`,
      ),
    ).toEqual({ time });
  },
);
