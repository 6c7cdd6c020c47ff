import { randomUUID } from 'node:crypto';
import { Refusal } from '@meanwhile/contract';
import { selectIsOnline } from '@meanwhile/mobile/src/api/connectionSlice';
import { createSocketRealtime } from '@meanwhile/mobile/src/api/socketRealtime';
import { expect, it, onTestFinished, vi } from 'vitest';
import { eventually, signedInClient } from './client';
import { failing, LineCut } from './doubles/memoryServer';

const payload = { conversationId: randomUUID() };

async function connectedClient() {
  const client = await signedInClient(createSocketRealtime);
  const socket = () => [...client.server.io.sockets.sockets.values()].at(-1);
  const first = socket();
  const reconnected = () =>
    eventually(
      () => ![first, undefined].includes(socket()) && client.state().connection.isConnected,
    ).toBe(true);
  return { ...client, socket, reconnected };
}

it('reconnects after a drop, with the token that it has', async () => {
  const { server, socket, reconnected } = await connectedClient();
  socket()?.conn.close();

  await reconnected();
  expect(server.timesCalled('refresh')).toBe(0);
});

it.each(['rejects the handshake', 'closes the socket'])(
  'refreshes when the server %s',
  async (how) => {
    const { server, socket, reconnected } = await connectedClient();
    server.expireAccessTokens();
    if (how === 'closes the socket') socket()?.disconnect(true);
    else socket()?.conn.close();

    await reconnected();
    expect(server.timesCalled('refresh')).toBe(1);
  },
);

it('keeps trying when the refresh does not get through', async () => {
  const { server, socket, reconnected } = await connectedClient();
  server.answers.refresh = vi.fn(server.issueTokens).mockRejectedValueOnce(new LineCut());
  server.expireAccessTokens();
  socket()?.disconnect(true);

  await reconnected();
  expect(server.timesCalled('refresh')).toBe(2);
});

it('signs out when the server has ended the session', async () => {
  const { server, socket, state } = await connectedClient();
  server.answers.refresh = failing(new Refusal('signed_out'));
  socket()?.disconnect(true);

  await eventually(() => state().session.user).toBeNull();
});

it('settles an emit with its answer, its refusal, or the loss of the line', async () => {
  const { realtime, socket } = await connectedClient();
  const markRead = () => realtime.request('message:read', payload);

  socket()?.once('message:read', (_, acknowledge) => acknowledge({}));
  expect(await markRead()).toEqual({});

  socket()?.once('message:read', (_, acknowledge) =>
    acknowledge({ error: new Refusal('blocked') }),
  );
  await expect(markRead()).rejects.toMatchObject({ failure: { code: 'blocked' } });

  socket()?.once('message:read', () => socket()?.conn.close());
  await expect(markRead()).rejects.toThrow('unreachable');
});

it('sends nothing later that was emitted offline', async () => {
  const { server, device, realtime, reconnected } = await connectedClient();
  const heard: string[] = [];
  server.io.on('connection', (socket) =>
    socket.onAny((name, _, acknowledge) => {
      heard.push(name);
      acknowledge?.({});
    }),
  );

  device.setOnline(false);
  realtime.notify('typing', payload);
  await expect(realtime.request('typing', payload)).rejects.toThrow('unreachable');
  device.setOnline(true);
  await reconnected();
  await realtime.request('message:read', payload);

  expect(heard).toEqual(['message:read']);
});

it('counts as offline, and stays signed in, while the server takes no connections', async () => {
  const { server, socket, state, user, reconnected } = await connectedClient();
  let isDown = true;
  server.io.engine.use((_request, _response, next) => next(isDown ? new Error('Down') : undefined));
  socket()?.conn.close();

  await eventually(() => selectIsOnline(state())).toBe(false);
  expect(state().session.user).toEqual(user);

  isDown = false;
  await reconnected();
  expect(selectIsOnline(state())).toBe(true);
});

it('learns how far the server’s clock is ahead', async () => {
  const { socket, state } = await connectedClient();
  vi.setSystemTime('2020-01-01T12:00:00Z');
  onTestFinished(() => void vi.useRealTimers());

  socket()?.emit('clock', { now: '2020-01-01T12:02:00.000Z' });

  await eventually(() => state().connection.clockLeadMs).toBe(120_000);
});
