import { startSession } from '@meanwhile/backend/src/features/accounts/sessions';
import { expect } from 'vitest';
import { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

export async function followerOf(app: TestApp, { id }: TestPerson) {
  const follower = await app.signUp();
  await follower.call('follow', { params: { id } });
  return follower;
}

export async function ring(caller: TestPerson, callee: { id: string }, mode = 'voice') {
  return (await caller.emit('call:invite', { calleeId: callee.id, mode })).call;
}

export async function ringingCall(app: TestApp, mode = 'voice') {
  const callee = await app.signUp();
  const caller = await followerOf(app, callee);
  const call = await ring(caller, callee, mode);
  const lines = async () =>
    (await callee.messages({ id: call.conversationId })).map((message) => message.call);
  return { caller, callee, call, lines, about: { callId: call.id } };
}

export async function answeredCall(app: TestApp) {
  const scene = await ringingCall(app);
  await scene.callee.emit('call:accept', scene.about);
  return scene;
}

export async function endings(person: TestPerson) {
  return (await person.events('call:end')).map(({ state }) => state);
}

export async function secondPhone(
  { ctx }: TestApp,
  { id, user, url }: TestPerson,
  serverUrl = url,
) {
  const phone = new TestPerson(serverUrl, { ...(await startSession(ctx, ctx.db, id)), user });
  await phone.connect();
  return phone;
}

export async function vanish(app: TestApp, { socket }: TestPerson) {
  const socketId = String(socket.id);
  socket.disconnect();
  await expect.poll(() => app.ctx.live.hasSocket(socketId), { timeout: 10_000 }).toBe(false);
}
