import { randomUUID } from 'node:crypto';
import { limits } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();

const act = (person, route, { id }, query?) => person.call(route, { params: { id }, query });
const signUp = (count) => Promise.all(Array.from({ length: count }, () => app.signUp()));
const idsOf = (people) => people.map(({ id }) => id);
const listed = async (viewer, route, owner) => idsOf((await act(viewer, route, owner)).items);

test('a bio is tidied, shown to others, kept by other edits, and can be cleared', async () => {
  const [maya, tom] = await signUp(2);
  await maya.call('updateMe', { body: { bio: '  Potter.\n\n\n<b>Tea</b> first. ' } });
  await maya.call('updateMe', { body: { displayName: 'Maya' } });
  await expect(
    maya.call('updateMe', { body: { bio: 'a'.repeat(limits.bioLength + 1) } }),
  ).rejects.toMatchObject({ code: 'text_too_long', field: 'bio' });
  expect((await act(tom, 'getProfile', maya)).bio).toBe('Potter. <b>Tea</b> first.');
  expect((await maya.call('updateMe', { body: { bio: '' } })).bio).toBe('');
});

test('a profile names the Digital Self only while it is active', async () => {
  const [maya, tom] = await signUp(2);
  const shown = async () => (await act(tom, 'getProfile', maya)).agent;
  expect(await shown()).toBeNull();
  const { id } = await maya.setAgent({
    name: 'Clay',
    toneSamples: ['Hi!', 'Sure.', 'Bye!'],
    state: 'active',
  });
  expect(await shown()).toEqual({ id, name: 'Clay', openToChat: true });
  await maya.setAgent({ state: 'paused' });
  expect(await shown()).toBeNull();
});

test('the count of posts is of those that the viewer is shown', async () => {
  const [maya, friend, follower, stranger] = await signUp(4);
  const teen = await app.signUp({ birthDate: `${app.clock.now().getFullYear() - 15}-01-01` });
  await maya.call('updateMe', { body: { isAdultConfirmed: true } });
  await act(follower, 'follow', maya);
  await act(maya, 'addCloseFriend', friend);
  const post = (body) =>
    maya.call('createPost', { body: { clientId: randomUUID(), text: 'Mugs', ...body } });
  await post({ replyToId: (await post({})).id });
  await act(maya, 'deletePost', await post({}));
  await post({ ageRestricted: true });
  await post({ audience: 'followers' });
  await post({ audience: 'close_friends' });
  await post({ hiddenFrom: idsOf([friend, follower, stranger, teen]) });

  for (const [index, viewer] of [teen, stranger, follower, friend, maya].entries()) {
    expect((await act(viewer, 'getProfile', maya)).counts.posts).toBe(index + 1);
    expect(await listed(viewer, 'listUserPosts', maya)).toHaveLength(index + 1);
  }
});

test('a repost is counted only for those who may see its author', async () => {
  const [maya, author, viewer] = await signUp(3);
  const { id } = await author.call('createPost', {
    body: { clientId: randomUUID(), text: 'Mugs' },
  });
  await maya.call('react', { params: { id, kind: 'repost' } });
  expect((await act(viewer, 'getProfile', maya)).counts.posts).toBe(1);

  await act(author, 'block', viewer);
  expect((await act(viewer, 'getProfile', maya)).counts.posts).toBe(0);
});

test('counts match the lists after any follows, unfollows and blocks at once', async () => {
  const people = await signUp(4);
  const someone = fc.nat(people.length - 1);
  const route = fc.constantFrom('follow', 'follow', 'follow', 'unfollow', 'block');
  const step = fc.tuple(someone, route, someone).filter(([from, , to]) => from !== to);
  const [onlooker] = await signUp(1);

  const property = fc.asyncProperty(fc.array(step, { minLength: 10 }), async (steps) => {
    const outcomes = await Promise.allSettled(
      steps.map(([from, name, to]) => act(people[from], name, people[to])),
    );
    expect(
      outcomes.filter(
        (outcome) => outcome.status === 'rejected' && outcome.reason.code !== 'not_found',
      ),
    ).toEqual([]);
    for (const person of people) {
      expect((await act(onlooker, 'getProfile', person)).counts).toMatchObject({
        followers: (await listed(onlooker, 'listFollowers', person)).length,
        following: (await listed(onlooker, 'listFollowing', person)).length,
      });
    }
    for (const [from, name, to] of steps)
      if (name === 'block') await act(people[from], 'unblock', people[to]);
  });
  await fc.assert(property, { seed: 20270108, numRuns: 10, endOnFailure: true });
});

test('followers are paged latest first, with no repeats or holes while more arrive', async () => {
  const [maya, latecomer, ...fans] = await signUp(limits.pageSize + 5);
  await Promise.all(fans.map((fan) => act(fan, 'follow', maya)));
  const first = await act(maya, 'listFollowers', maya);
  await app.advance(1000);
  await act(latecomer, 'follow', maya);
  const second = await act(maya, 'listFollowers', maya, { cursor: first.nextCursor });

  expect(idsOf([...first.items, ...second.items]).sort()).toEqual(idsOf(fans).sort());
  expect(second.nextCursor).toBeNull();
  expect((await listed(maya, 'listFollowers', maya))[0]).toBe(latecomer.id);
});

test.each(['listFollowers', 'listFollowing'])(
  '%s respects a block from either side',
  async (route) => {
    const [maya, tom, ana] = await signUp(3);
    for (const friend of [tom, ana]) {
      await act(friend, 'follow', maya);
      await act(maya, 'follow', friend);
    }
    await act(tom, 'block', ana);

    for (const [viewer, other] of [
      [tom, ana],
      [ana, tom],
    ]) {
      expect(await listed(viewer, route, maya)).toEqual([viewer.id]);
      await expect(act(viewer, route, other)).rejects.toMatchObject({ code: 'not_found' });
    }
  },
);
