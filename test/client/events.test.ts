import { randomUUID } from 'node:crypto';
import { serverEvent } from '@meanwhile/mobile/src/api/serverEvents';
import { addListener } from '@reduxjs/toolkit';
import { expect, it, vi } from 'vitest';
import { eventually, signedInClient } from './client';
import type { Emitter } from './doubles/emitter';

it('hands a feature the server events that it listens for, and no others', async () => {
  const { dispatch, realtime } = await signedInClient();
  const effect = vi.fn();
  const typing = { conversationId: randomUUID(), userId: randomUUID() };
  dispatch(addListener({ actionCreator: serverEvent('typing'), effect }));

  (realtime as Emitter).fromServer('activity:changed', {});
  (realtime as Emitter).fromServer('typing', typing);

  expect(effect.mock.calls.map(([action]) => action.payload)).toEqual([typing]);
});

it('picks up changes to the account on reconnecting', async () => {
  const { server, realtime, state, user } = await signedInClient();
  server.answers.getMe = () => ({ ...user, displayName: 'Maya Rao' });

  realtime.disconnect();
  realtime.connect();

  await eventually(() => state().session.user?.displayName).toBe('Maya Rao');
});
