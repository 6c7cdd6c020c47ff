import { day } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();
const update = (person, body) => person.call('updateMe', { body });

test('changes only the fields that are sent', async () => {
  const maya = await app.signUp({ timeZone: 'Europe/Lisbon' });
  await update(maya, { handle: ' Maya ', language: 'pt-BR' });
  await update(maya, {});
  expect(await maya.call('getMe')).toEqual({ ...maya.user, handle: 'maya', language: 'pt-BR' });
});

test('role, status and birth date cannot be changed, and an unknown time zone changes nothing', async () => {
  const maya = await app.signUp({ timeZone: 'Europe/Lisbon' });
  const body = {
    role: 'moderator',
    status: 'deleted',
    birthDate: '1980-01-01',
    timeZone: 'Etc/Unknown',
  };
  expect(await update(maya, body)).toEqual(maya.user);
});

test('a taken handle is refused, and the rest of the change with it', async () => {
  const [maya, tom] = [await app.signUp(), await app.signUp()];
  await expect(update(maya, { handle: tom.user.handle, displayName: 'Tom' })).rejects.toMatchObject(
    { status: 409, field: 'handle' },
  );
  expect(await maya.call('getMe')).toEqual(maya.user);
});

test('age-restricted content can be turned on from the 18th birthday', async () => {
  app.clock.set('2030-06-12T09:00Z');
  const teen = await app.signUp({ birthDate: '2012-06-13' });
  await expect(update(teen, { isAdultConfirmed: true })).rejects.toMatchObject({
    status: 422,
    code: 'adults_only',
    field: 'isAdultConfirmed',
  });

  await app.advance(day);
  for (const isAdultConfirmed of [true, false]) {
    expect(await update(teen, { isAdultConfirmed })).toMatchObject({ isAdultConfirmed });
  }
});
