import { Refusal } from '@meanwhile/contract';
import {
  beginSession,
  endSession,
  signOut,
} from '@meanwhile/mobile/src/features/session/sessionThunks';
import { expect, it } from 'vitest';
import { aUser, eventually, gate, signedInClient } from './client';
import { failing, LineCut } from './doubles/memoryServer';

async function clientWithStaleToken() {
  const client = await signedInClient();
  client.server.answers.countUnread = () => ({ conversations: 1 });
  client.server.expireAccessTokens();
  return { ...client, read: () => client.http.call('countUnread', {}) };
}

it.each([1, 8])('shares one refresh between %i refused requests', async (length) => {
  const { server, device, read } = await clientWithStaleToken();
  const tokens = server.issueTokens();
  server.answers.refresh = () => tokens;

  const answers = await Promise.all(Array.from({ length }, read));

  expect(answers).toEqual(Array(length).fill({ conversations: 1 }));
  expect(server.timesCalled('refresh')).toBe(1);
  expect(await device.keystore.read()).toBe(tokens.refreshToken);
});

it.each(['refresh', 'countUnread'] as const)(
  'signs out when %s keeps answering 401',
  async (route) => {
    const { server, device, state, read } = await clientWithStaleToken();
    server.answers[route] = failing(new Refusal('signed_out'));

    await expect(read()).rejects.toMatchObject({ failure: { code: 'signed_out' } });

    expect(server.timesCalled('refresh')).toBe(1);
    expect(state().session.user).toBeNull();
    expect(state().connection.isConnected).toBe(false);
    expect(await device.keystore.read()).toBeNull();
  },
);

it.each([
  ['the line drops', new LineCut()],
  ['the server fails', new Refusal('server_error')],
  ['the server is busy', new Refusal('rate_limited')],
])('stays signed in when %s during a refresh', async (_, error) => {
  const { server, state, user, read } = await clientWithStaleToken();
  server.answers.refresh = failing(error);

  await expect(read()).rejects.toThrow();
  expect(state().session.user).toEqual(user);

  server.answers.refresh = server.issueTokens;
  expect(await read()).toEqual({ conversations: 1 });
});

it.each(['tokens', 'a refusal'])('ignores %s that arrive for the last person', async (late) => {
  const { server, device, dispatch, state, read } = await clientWithStaleToken();
  const { open, opened } = gate();
  const answer = late === 'tokens' ? server.issueTokens : failing(new Refusal('signed_out'));
  server.answers.refresh = () => opened.then(answer);
  const reading = read();
  await eventually(() => server.timesCalled('refresh')).toBe(1);

  const next = { ...server.issueTokens(), user: aUser('theo') };
  server.answers.getMe = () => next.user;
  await dispatch(endSession());
  await dispatch(beginSession(next));
  open();

  await expect(reading).rejects.toMatchObject({ failure: { code: 'signed_out' } });
  expect(await device.keystore.read()).toBe(next.refreshToken);
  expect(state().session.user).toEqual(next.user);
});

it.each([true, false])('signs out, telling the server if it can (online: %s)', async (isOnline) => {
  const { server, device, dispatch, state } = await signedInClient();
  device.setOnline(isOnline);

  await dispatch(signOut());

  expect(server.timesCalled('signOut')).toBe(Number(isOnline));
  expect(state().session.user).toBeNull();
  expect(await device.keystore.read()).toBeNull();
});
