import { randomUUID } from 'node:crypto';
import { timings } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();
const strangers = { isFollowing: false, followsYou: false, isCloseFriend: false };
const notFound = { status: 404, code: 'not_found' };

const act = (person, route, { id }) => person.call(route, { params: { id } });
const twoPeople = () => Promise.all([app.signUp(), app.signUp()]);
const tieEveryWay = (one, other) =>
  ['follow', 'addCloseFriend'].flatMap((route) => [act(one, route, other), act(other, route, one)]);

test('a follow shows on both sides, and repeating it or its end changes nothing', async () => {
  const [maya, tom] = await twoPeople();
  await Promise.all([act(tom, 'follow', maya), act(tom, 'follow', maya)]);
  expect(await act(tom, 'getProfile', maya)).toMatchObject({ ...strangers, isFollowing: true });
  expect(await act(maya, 'getProfile', tom)).toMatchObject({ ...strangers, followsYou: true });

  await Promise.all([act(tom, 'unfollow', maya), act(tom, 'unfollow', maya)]);
  expect(await act(tom, 'getProfile', maya)).toMatchObject(strangers);
});

test('only the owner sees who is a close friend', async () => {
  const [maya, tom] = await twoPeople();
  await act(maya, 'addCloseFriend', tom);
  expect(await act(maya, 'getProfile', tom)).toMatchObject({ isCloseFriend: true });
  expect(await act(tom, 'getProfile', maya)).toMatchObject(strangers);

  await act(maya, 'removeCloseFriend', tom);
  expect(await act(maya, 'getProfile', tom)).toMatchObject(strangers);
});

test.each(['follow', 'addCloseFriend', 'block'])(
  '%s needs another person who exists',
  async (route) => {
    const maya = await app.signUp();
    await expect(act(maya, route, { id: maya.id.toUpperCase() })).rejects.toMatchObject({
      status: 422,
      code: 'not_yourself',
    });
    await expect(act(maya, route, { id: randomUUID() })).rejects.toMatchObject(notFound);
    await expect(act(maya, route, { id: 'maya' })).rejects.toMatchObject(notFound);
  },
);

test.each(['getProfile', 'follow', 'addCloseFriend'])(
  'across a block, %s finds nobody',
  async (route) => {
    const [maya, tom] = await twoPeople();
    await act(maya, 'block', tom);
    await expect(act(tom, route, maya)).rejects.toMatchObject(notFound);
    await expect(act(maya, route, tom)).rejects.toMatchObject(notFound);
  },
);

test('a block ends every tie, and unblocking brings none back', async () => {
  const [maya, tom] = await twoPeople();
  await Promise.all(tieEveryWay(maya, tom));
  await act(maya, 'block', tom);
  await act(maya, 'unblock', tom);
  expect(await act(maya, 'getProfile', tom)).toMatchObject(strangers);
  expect(await act(tom, 'getProfile', maya)).toMatchObject(strangers);
});

test('each person lifts only their own block', async () => {
  const [maya, tom] = await twoPeople();
  await Promise.all([act(maya, 'block', tom), act(tom, 'block', maya)]);
  await act(tom, 'unblock', maya);
  await expect(act(tom, 'getProfile', maya)).rejects.toMatchObject(notFound);
  await act(maya, 'unblock', tom);
  expect(await act(tom, 'getProfile', maya)).toMatchObject({ id: maya.id });
});

test('no tie races past a block', async () => {
  const [maya, tom] = await twoPeople();
  for (let round = 0; round < 25; round++) {
    await Promise.all([act(maya, 'block', tom), Promise.allSettled(tieEveryWay(maya, tom))]);
    await act(maya, 'unblock', tom);
    expect(await act(maya, 'getProfile', tom)).toMatchObject(strangers);
    expect(await act(tom, 'getProfile', maya)).toMatchObject(strangers);
  }
});

test.each([
  ['owner', 'block', 'public', 'blocked'],
  ['visitor', 'block', 'public', 'blocked'],
  ['visitor', 'unfollow', 'followers', 'not_in_audience'],
  ['owner', 'removeCloseFriend', 'close_friends', 'not_in_audience'],
])(
  'the %s’s %s ends the wait of a Digital Self that answers %s',
  async (who, route, answers, silence) => {
    const [owner, visitor] = [await app.owner({ answers }), await app.signUp()];
    await act(visitor, 'follow', owner);
    if (answers === 'close_friends') await act(owner, 'addCloseFriend', visitor);
    const thread = await visitor.open(owner);
    await visitor.send(thread, 'When do you open?');

    await (who === 'owner' ? act(owner, route, visitor) : act(visitor, route, owner));
    if (route === 'block')
      await Promise.all([act(owner, 'unblock', visitor), act(visitor, 'unblock', owner)]);
    expect(await owner.activity()).toMatchObject([{ silence }]);
    await app.advance(timings.replyWaitMs);
    expect(await visitor.messages(thread)).toHaveLength(1);
  },
);
