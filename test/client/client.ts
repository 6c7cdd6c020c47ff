import { randomUUID } from 'node:crypto';
import type { User } from '@meanwhile/contract';
import { createAppCore } from '@meanwhile/mobile/src/app/store';
import { beginSession } from '@meanwhile/mobile/src/features/session/sessionThunks';
import { expect, onTestFinished } from 'vitest';
import { Emitter } from './doubles/emitter';
import { memoryDevice, type MemoryDevice } from './doubles/memoryDevice';
import { startMemoryServer } from './doubles/memoryServer';

type CreateRealtime = Parameters<typeof createAppCore>[2];

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 20_000, interval: 10 });

export function aUser(handle: string): User {
  return {
    id: randomUUID(),
    handle,
    displayName: handle,
    avatarUrl: null,
    bio: '',
    birthDate: '1990-01-01',
    isAdultConfirmed: false,
    language: 'en',
    timeZone: 'UTC',
    role: 'member',
    status: 'active',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

/** Starts the app without its screens. */
export async function launch<Server extends { url: string }>(
  server: Server,
  device: MemoryDevice,
  createRealtime: CreateRealtime = ({ observer }) => new Emitter(observer),
) {
  const { store, opened, run } = createAppCore(device, server.url, createRealtime);
  const quit = run();
  onTestFinished(quit);
  await opened;
  const services = store.dispatch((_dispatch, _getState, extra) => extra);
  return { ...services, server, device, quit, dispatch: store.dispatch, state: store.getState };
}

export async function signedInClient(createRealtime?: CreateRealtime) {
  const server = await startMemoryServer();
  const client = await launch(server, memoryDevice(), createRealtime);
  const user = aUser('maya');
  server.answers.getMe = () => user;
  await client.dispatch(beginSession({ ...server.issueTokens(), user }));
  await eventually(() => server.timesCalled('getMe')).toBe(1);
  return { ...client, user };
}

/** Holds an answer back until the test lets it go. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
