import { pushDelayMs } from '@meanwhile/backend/src/features/notifications/push/queue';
import { limits } from '@meanwhile/contract';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { block, follow } from '../notifications/steps';

const send = vi.fn();
const app = useServer({ push: { send }, settings: { contactEmail: 'help@example.com' } });

const choose = (who, topic, isOn) => who.call('setNotificationChoice', { body: { topic, isOn } });

async function pushed() {
  send.mockClear();
  await app.advance(pushDelayMs);
  return send.mock.calls.map(([, message]) => message);
}

test.each([
  ['listBlocked', 'block'],
  ['listCloseFriends', 'addCloseFriend'],
] as const)(
  '%s pages through its owner’s people alone, and drops a deleted one',
  async (list, add) => {
    const owner = await app.signUp();
    const people = await Promise.all(
      Array.from({ length: limits.pageSize + 2 }, () => app.signUp()),
    );
    for (const { id } of people) await owner.call(add, { params: { id } });
    const [leaver, ...staying] = people;
    expect((await leaver.call(list)).items).toEqual([]);
    await leaver.call('deleteMe', { body: { handle: leaver.user.handle } });

    const first = await owner.call(list);
    const second = await owner.call(list, { query: { cursor: first.nextCursor } });
    expect(second.nextCursor).toBeNull();
    const idsOf = (listed) => listed.map(({ id }) => id).sort();
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(staying));
  },
);

test('someone who blocks you back can still be unblocked', async () => {
  const [owner, other] = await Promise.all([app.signUp(), app.signUp()]);
  await block(owner, other);
  await block(other, owner);
  expect((await owner.call('listBlocked')).items).toMatchObject([{ id: other.id }]);
  await owner.call('unblock', { params: { id: other.id } });
  expect((await owner.call('listBlocked')).items).toEqual([]);
});

test('a topic that is off is not pushed, but still shows in the app', async () => {
  const [owner, fan] = await Promise.all([app.signUp(), app.signUp()]);
  await owner.call('registerPushToken', { body: { token: owner.id } });
  const chat = await fan.open(owner);
  await Promise.all([choose(owner, 'follows', false), choose(owner, 'follows', false)]);
  expect(await owner.call('getNotificationChoices')).toEqual({ muted: ['follows'] });
  expect(await fan.call('getNotificationChoices')).toEqual({ muted: [] });

  await follow(fan, owner);
  await fan.send(chat, 'First');
  expect(await pushed()).toMatchObject([{ body: 'First' }]);
  expect((await owner.call('listNotifications')).items).toMatchObject([{ kind: 'follow' }]);

  await fan.send(chat, 'Second');
  await choose(owner, 'messages', false);
  expect(await pushed()).toEqual([]);

  await choose(owner, 'messages', true);
  await fan.send(chat, 'Third');
  expect(await pushed()).toMatchObject([{ body: 'Third' }]);
});

test('an unknown topic is refused', async () => {
  await expect(choose(await app.signUp(), 'weather', false)).rejects.toMatchObject({ status: 422 });
});

test('the operator’s details need no account, and are null where unset', async () => {
  expect(await app.call('getOperator')).toEqual({
    contactEmail: 'help@example.com',
    privacyUrl: null,
  });
});
