import { hour } from '@meanwhile/backend/src/adapters/clock';
import { getAgent } from '@meanwhile/backend/src/features/agents/service';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { signInByCode } from '../accounts/steps';
import { answeredCall, endings, secondPhone } from '../calls/steps';
import { newChat } from '../hub/steps';
import { notFound, on, post, profileTab } from '../posts/steps';
import { creditsOf, operator } from '../wallet/steps';
import { leave } from './steps';

const app = useServer();

test.each(['', '@', 'someone_else', '\u0000'])('the handle %j deletes nothing', async (typed) => {
  const person = await app.signUp();
  await expect(leave(person, typed)).rejects.toMatchObject({ status: 422, field: 'handle' });
  expect(await person.call('getMe')).toMatchObject({ status: 'active' });
});

test('the handle signs out every phone, hides the person and pauses their Digital Self', async () => {
  const [maya, other] = await Promise.all([app.owner({}, { handle: 'maya' }), app.signUp()]);
  const [tablet, written] = await Promise.all([secondPhone(app, maya), post(maya)]);
  await maya.send(await maya.open(other), 'Bye');
  await leave(maya, ' @ Maya ');

  for (const phone of [maya, tablet]) {
    await expect(phone.call('getMe')).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => phone.socket.connected).toBe(false);
  }
  await expect(other.call('getProfile', on(maya))).rejects.toMatchObject(notFound);
  await expect(other.call('getPost', on(written))).rejects.toMatchObject(notFound);
  expect(await other.call('countUnread')).toMatchObject({ conversations: 0 });
  expect(await getAgent(app.ctx, maya.id)).toMatchObject({ state: 'paused' });
});

test('a call in progress ends', async () => {
  const { caller, callee } = await answeredCall(app);
  await leave(caller);
  expect(await endings(callee)).toEqual(['ended']);
});

test('a visitor who waits for a paid reply gets the fee back', async () => {
  const { owner, visitor, askSlowly } = await newChat(app);
  const { outcome } = await askSlowly();
  await leave(owner);
  await app.releaseModel();
  await outcome;
  await app.advance(hour);
  expect(await creditsOf(visitor)).toBe(50);
});

test('the address starts afresh at once, and the purge spares the new account', async () => {
  const old = await app.signUp({ handle: 'first_life' });
  await Promise.all([post(old), old.buy()]);
  await leave(old);

  const { signUpToken } = await signInByCode(app, old.address);
  const body = { signUpToken, handle: 'second_life', displayName: 'New', birthDate: '1990-01-01' };
  const fresh = await app.phone(await app.call('signUp', { body }));
  expect([await profileTab(fresh, fresh, 'posts'), await creditsOf(fresh)]).toEqual([[], 0]);

  await app.advance(hour);
  await fresh.call('updateMe', { body: { handle: 'first_life' } });
  expect(await signInByCode(app, old.address)).toMatchObject({ user: { id: fresh.id } });
});

test('the operator deletes an account only when the handle and the address agree', async () => {
  const writer = await app.signUp({ handle: 'writer', address: '+447700900123' });
  await expect(operator(app, 'accounts delete writer')).rejects.toThrow('then the address');
  await expect(operator(app, 'accounts delete other +447700900123')).rejects.toThrow('No account');
  await app.settle();
  expect(await writer.call('getMe')).toMatchObject({ status: 'active' });

  await operator(app, 'accounts delete @Writer +44 7700 900123');
  await app.settle();
  await expect(writer.call('getMe')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => writer.socket.connected).toBe(false);
});
