import { createHmac } from 'node:crypto';
import { day, minute } from '@meanwhile/backend/src/adapters/clock';
import { callTimings } from '@meanwhile/contract';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../support/server';
import { answeredCall, endings, ring, ringingCall, secondPhone, vanish } from './steps';

const relay = { urls: ['turn:relay.example.com:3478'], secret: 'shared with coturn' };
const app = useServer({ settings: { relay } });
const signal = { type: 'offer', sdp: 'v=0', round: 1 };

describe('an answered call', () => {
  it('is not unread for the person who took it, as a missed one is', async () => {
    const { caller, callee, about } = await answeredCall(app);
    await caller.emit('call:end', about);
    expect(await callee.call('countUnread')).toEqual({ conversations: 0 });

    await ring(caller, callee);
    await app.advance(minute);
    expect(await callee.call('countUnread')).toEqual({ conversations: 1 });
  });

  it('outlives a jump of the clock', async () => {
    const { caller } = await answeredCall(app);
    await app.advance(day);
    await app.advance(day);
    expect(await endings(caller)).toEqual([]);
  });

  it('ends when its phone vanishes, though the person has another', async () => {
    const { caller, callee, about, lines } = await answeredCall(app);
    const tablet = await secondPhone(app, callee);
    await app.advance(minute);
    await vanish(app, callee);
    await expect(tablet.emit('call:rejoin', about)).rejects.toMatchObject({ status: 404 });
    await app.advance(callTimings.graceMs);

    expect(await endings(caller)).toEqual(['ended']);
    expect(await lines()).toMatchObject([{ durationSec: 60 }]);
    expect((await ring(caller, callee)).state).toBe('ringing');
  });

  it('goes on when the phone rejoins in time', async () => {
    const { caller, callee, about } = await answeredCall(app);
    await vanish(app, callee);
    await app.advance(callTimings.graceMs - 1);
    await callee.connect();
    await callee.emit('call:rejoin', about);
    await app.advance(minute);
    await caller.emit('call:signal', { ...about, signal });
    expect(await callee.events('call:signal')).toHaveLength(1);
  });

  it('is ended by the next server if its own is gone', async () => {
    const { lines } = await answeredCall(app);
    await app.restart();
    await app.advance(callTimings.graceMs);
    expect(await lines()).toMatchObject([{ state: 'ended' }]);
  });

  it('ends at once with a block between the two, and with no other', async () => {
    const { caller, callee } = await answeredCall(app);
    await callee.call('block', { params: { id: (await app.signUp()).id } });
    expect(await endings(caller)).toEqual([]);
    await callee.call('block', { params: { id: caller.id } });
    expect([await endings(caller), await endings(callee)]).toEqual([['ended'], ['ended']]);
  });
});

it('passes signals only between the two phones, and only during the call', async () => {
  const { caller, callee, about } = await ringingCall(app);
  const outsiders = [await secondPhone(app, callee), await app.signUp()];
  const sent = { ...about, signal };
  await expect(caller.emit('call:signal', sent)).rejects.toMatchObject({ status: 404 });

  await callee.emit('call:accept', about);
  await caller.emit('call:signal', sent);
  expect(await callee.events('call:signal')).toEqual([sent]);
  for (const outsider of outsiders) {
    await expect(outsider.emit('call:signal', sent)).rejects.toMatchObject({ status: 404 });
    expect(await outsider.events('call:signal')).toEqual([]);
  }

  await callee.emit('call:end', about);
  await expect(caller.emit('call:signal', sent)).rejects.toMatchObject({ status: 404 });
});

it('gives relay credentials for ten minutes, only to someone in an answered call', async () => {
  const { caller, callee, call, about } = await ringingCall(app);
  const input = { params: { id: call.id } };
  await expect(caller.call('getIceServers', input)).rejects.toMatchObject({ status: 404 });

  await callee.emit('call:accept', about);
  const username = `${Math.floor(Date.parse(app.clock.in(10 * minute)) / 1000)}:${caller.id}`;
  const credential = createHmac('sha1', relay.secret).update(username).digest('base64');
  expect(await caller.call('getIceServers', input)).toEqual({
    iceServers: [{ urls: relay.urls, username, credential }],
  });
  await expect((await app.signUp()).call('getIceServers', input)).rejects.toMatchObject({
    status: 404,
  });
});
