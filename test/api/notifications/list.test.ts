import { day, minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import {
  notify,
  withdrawNotifications,
} from '@meanwhile/backend/src/features/notifications/notify';
import { limits } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { block, follow, tellOfMissedCall, unfollow } from './steps';

const app = useServer();
const people = (length: number) => Promise.all(Array.from({ length }, () => app.signUp()));
const listOf = async (who) => (await who.call('listNotifications')).items;
const unreadOf = async (who) => (await who.call('countUnreadNotifications')).count;
const readAll = async (who) =>
  who.call('markNotificationsRead', { body: { upTo: (await listOf(who))[0].position } });

test('the follows of a day are one group, told live', async () => {
  const [me, early, ...fans] = await people(5);
  await follow(early, me);
  await app.advance(day);
  for (const fan of fans) await follow(fan, me);

  expect(await listOf(me)).toMatchObject([
    {
      kind: 'follow',
      actor: { id: fans[2].id },
      others: [{ id: fans[1].id }, { id: fans[0].id }],
      otherCount: 2,
    },
    { otherCount: 0, isRead: false, opens: { kind: 'person', id: early.id } },
  ]);
  expect(await unreadOf(me)).toBe(2);
  expect(await me.events('notifications:changed')).toHaveLength(4);
  expect(await listOf(early)).toEqual([]);
});

test('marking as read leaves what came later, and other people’s', async () => {
  const [me, first, second] = await people(3);
  await follow(me, first);
  await follow(first, me);
  const [{ position: upTo }] = await listOf(me);
  await follow(second, me);
  await me.call('markNotificationsRead', { body: { upTo } });
  expect(await unreadOf(me)).toBe(1);

  await readAll(me);
  expect(await listOf(me)).toMatchObject([{ isRead: true }]);
  expect([await unreadOf(me), await unreadOf(first)]).toEqual([0, 1]);
});

test('an unfollow takes it back, and following again is news only after a month', async () => {
  const [me, fan] = await people(2);
  await follow(fan, me);
  await readAll(me);
  await unfollow(fan, me);
  expect(await listOf(me)).toEqual([]);
  await follow(fan, me);
  expect(await listOf(me)).toMatchObject([{ isRead: true, otherCount: 0 }]);

  await app.advance(31 * day);
  await follow(fan, me);
  expect(await unreadOf(me)).toBe(0);
  await unfollow(fan, me);
  await follow(fan, me);
  expect(await listOf(me)).toMatchObject([{ isRead: false }]);
});

test('missed calls from one person are counted in one line until it is read', async () => {
  const [me, caller] = await people(2);
  await Promise.all([1, 2, 3].map(() => tellOfMissedCall(app.ctx, caller, me)));
  expect(await listOf(me)).toMatchObject([{ kind: 'missed_call', times: 3 }]);
  await readAll(me);
  await tellOfMissedCall(app.ctx, caller, me);
  expect(await listOf(me)).toMatchObject([{ times: 1, isRead: false }]);
});

const close =
  (status) =>
  (_me, { id }) =>
    app.ctx.db.run(sql`UPDATE users SET status = ${status} WHERE id = ${id}`);

test.each([
  ['whom you block', block],
  ['who blocks you', (me, other) => block(other, me)],
  ['who is banned', close('banned')],
  ['who has left', close('deleted')],
])('nothing shows or counts from someone %s', async (_, part) => {
  const [me, friend, other] = await people(3);
  await follow(friend, me);
  await readAll(me);
  await follow(other, me);
  await tellOfMissedCall(app.ctx, other, me);
  await part(me, other);
  expect(await listOf(me)).toMatchObject([{ actor: { id: friend.id }, others: [], otherCount: 0 }]);
  expect(await unreadOf(me)).toBe(0);
});

test('a group that spans two pages shows once', async () => {
  const [me, ...others] = await people(limits.pageSize + 3);
  await follow(others[0], me);
  for (const caller of others) await tellOfMissedCall(app.ctx, caller, me);
  await follow(others[1], me);

  const first = await me.call('listNotifications');
  const second = await me.call('listNotifications', { query: { cursor: first.nextCursor } });
  const [follows, ...calls] = [...first.items, ...second.items];
  expect(follows).toMatchObject({ kind: 'follow', otherCount: 1 });
  expect(calls.map(({ actor }) => actor.id)).toEqual(others.map(({ id }) => id).reverse());
  expect(second.nextCursor).toBeNull();
});

test('a notification shares the fate of its transaction, and of its subject', async () => {
  const { ctx } = app;
  const [me, ...fans] = await people(3);
  const subject = { kind: 'follow', subjectId: me.id } as const;
  const all = [me, ...fans, ...fans].map(({ id }) => ({ ...subject, userId: me.id, actorId: id }));
  const failing = ctx.db.transaction((tx) =>
    notify(ctx, tx, all).then(() => Promise.reject(new Error('undone'))),
  );
  await expect(failing).rejects.toThrow('undone');
  expect([await listOf(me), await me.events('notifications:changed')]).toEqual([[], []]);

  await ctx.db.transaction((tx) => notify(ctx, tx, all));
  expect(await listOf(me)).toMatchObject([{ otherCount: 1 }]);
  await ctx.db.transaction((tx) => withdrawNotifications(ctx, tx, [subject]));
  expect(await listOf(me)).toEqual([]);
});

test('Needs you is listed until the owner answers, and plain messages never are', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  await ask();
  await app.advance(theWait);
  expect(await listOf(owner)).toEqual([]);

  app.model.answer({ needsOwner: true });
  await ask('Can you make twelve mugs?');
  await app.advance(theWait);
  expect(await listOf(owner)).toMatchObject([
    { kind: 'needs_you', actor: { id: visitor.id }, opens: { kind: 'conversation', id: chat.id } },
  ]);
  await owner.send(chat, 'I can!');
  expect([await listOf(owner), await listOf(visitor)]).toEqual([[], []]);
});

test('Needs you arrives when the model has given up', async () => {
  const { owner, ask } = await newThread(app);
  app.model.fail();
  await ask();
  await app.advance(theWait);
  await app.advance(11 * minute);
  expect(await listOf(owner)).toMatchObject([{ kind: 'needs_you' }]);
});
