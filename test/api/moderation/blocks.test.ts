import { randomUUID } from 'node:crypto';
import { selectIsConnected } from '@meanwhile/mobile/src/api/connectionSlice';
import { chatApi } from '@meanwhile/mobile/src/features/chat/state/chatApi';
import { hubApi } from '@meanwhile/mobile/src/features/hub/hubApi';
import { peopleApi } from '@meanwhile/mobile/src/features/people/peopleApi';
import { postsApi } from '@meanwhile/mobile/src/features/posts/postsApi';
import { selectPost } from '@meanwhile/mobile/src/features/posts/state/posts';
import { reportsApi } from '@meanwhile/mobile/src/features/reports/reportsApi';
import { expect, test } from 'vitest';
import { eventually } from '../../client/client';
import { useServer } from '../../support/server';
import { theWait } from '../../support/thread';
import { endings, ring } from '../calls/steps';
import { leave } from '../deletion/steps';
import { ask, newChat } from '../hub/steps';
import { phoneOf } from '../offline/phones';
import { moment, on, post, react, reply } from '../posts/steps';
import { readsShowing } from './steps';

const app = useServer();

/** Two people whose lives touch everywhere, with all the ways in which one can see or reach the other. */
async function acquaintances() {
  const [viewer, other, friend] = [
    await app.owner(),
    await app.owner({ greeter: true }),
    await app.signUp(),
  ];
  for (const [follower, followee] of [
    [viewer, other],
    [other, viewer],
    [other, friend],
    [friend, other],
  ]) {
    await follower.call('follow', on(followee));
  }
  const [theirs, friends, agent, chat] = await Promise.all([
    post(other),
    post(friend),
    other.call('getMyAgent'),
    viewer.open(other),
    post(other, { type: 'story' }),
    moment(other),
    viewer.buy(),
  ]);
  await Promise.all([
    reply(other, friends),
    react(friend, theirs, 'repost'),
    react(viewer, theirs, 'save'),
  ]);
  const message = await other.send(chat, 'Can we meet?');
  app.model.answer({ needsOwner: true });
  await app.advance(theWait);

  const search = { query: { q: other.user.handle } };
  const gift = (targetKind, { id: targetId }) =>
    viewer.call('sendGift', {
      body: { clientId: randomUUID(), giftTypeId: 'heart', targetKind, targetId },
    });
  const reads = {
    getProfile: on(other),
    searchPeople: search,
    listFollowers: on(friend),
    listFollowing: on(friend),
    getFeed: {},
    getPost: on(theirs),
    listReplies: on(friends),
    listUserPosts: on(friend),
    listSavedPosts: {},
    listMoments: {},
    listStories: {},
    searchAgents: search,
    getAgent: on(agent),
    listConversations: {},
    getAwaySummary: {},
    listNotifications: {},
    getGift: on(await gift('post', theirs)),
    listTransactions: {},
  };
  const acts = {
    message: () => viewer.send(chat, 'Hello'),
    typing: () => viewer.emit('typing', { conversationId: chat.id }),
    call: () => ring(viewer, other),
    'gift to a post': () => gift('post', theirs),
    'gift to a Digital Self': () => gift('agent', agent),
    'Agent Chat': () => ask(viewer, agent),
    rating: () => viewer.call('rateAgent', { ...on(agent), body: { stars: 1 } }),
    reply: () => reply(viewer, theirs),
    like: () => react(viewer, theirs, 'like'),
    follow: () => viewer.call('follow', on(other)),
    'close friend': () => viewer.call('addCloseFriend', on(other)),
  };
  return { viewer, other, chat, message, search, reads, acts };
}

const directions = [
  ['the blocker', ({ viewer, other }) => viewer.call('block', on(other))],
  ['the blocked', ({ viewer, other }) => other.call('block', on(viewer))],
] as const;

test.each(directions)(
  '%s sees the other nowhere but in a search of old chats',
  async (_, block) => {
    const pair = await acquaintances();
    const { viewer, other, message, search, reads } = pair;
    expect(await readsShowing(viewer, other.id, reads)).toEqual(Object.keys(reads));
    await block(pair);

    expect(await readsShowing(viewer, other.id, reads)).toEqual([]);
    expect(await viewer.call('countUnread')).toEqual({ conversations: 0 });
    expect(await viewer.call('countUnreadNotifications')).toEqual({ count: 0 });
    expect(await viewer.call('greet', on(other))).toEqual({ text: null });
    await expect(viewer.call('translateMessage', on(message))).rejects.toMatchObject({
      code: 'blocked',
    });
    expect((await viewer.call('listConversations', search)).items).toHaveLength(1);
  },
);

test.each(directions)(
  '%s cannot reach the other, and what was under way ends',
  async (_, block) => {
    const pair = await acquaintances();
    const { viewer, other, chat, acts } = pair;
    for (const act of Object.values(acts)) await act();
    await other.emit('call:accept', { callId: (await other.call('getIncomingCall')).call.id });
    const history = await viewer.messages(chat);
    await block(pair);

    expect(await endings(viewer)).toEqual(['ended']);
    for (const [name, act] of Object.entries(acts)) {
      await expect(act(), name).rejects.toMatchObject({
        code: expect.stringMatching(/blocked|not_found/),
      });
    }
    await app.advance(theWait);
    expect(await viewer.messages(chat)).toEqual(history);
  },
);

test.each([...directions, ['a deleted account’s follower', ({ other }) => leave(other)]] as const)(
  '%s loses the other’s posts from an open app, and is not told why',
  async (_, part) => {
    const [viewer, other] = await Promise.all([app.signUp(), app.signUp()]);
    await viewer.call('follow', on(other));
    const [theirs, own, phone] = await Promise.all([
      post(other),
      post(viewer),
      phoneOf(app, viewer),
    ]);
    const held = () => [theirs, own].filter(({ id }) => selectPost(phone.state(), id));
    await eventually(() => selectIsConnected(phone.state())).toBe(true);
    await phone.dispatch(postsApi.endpoints.getFeed.initiate('following'));
    expect(held()).toEqual([theirs, own]);

    await part({ viewer, other });
    await eventually(held).toEqual([own]);
    expect(await viewer.events('person:gone')).toEqual([{ userId: other.id }]);
  },
);

/** An open app whose Messages hold one chat, which is unread. */
async function phoneWithUnreadChat() {
  const [viewer, other] = await Promise.all([app.signUp(), app.owner()]);
  await other.send(await other.open(viewer), 'Are you there?');
  const phone = await phoneOf(app, viewer);
  await eventually(() => selectIsConnected(phone.state())).toBe(true);
  const messagesTab = () => ({
    rows: chatApi.endpoints.listConversationIds.select('')(phone.state()).data.pages[0].items
      .length,
    badge: phone.badge(),
  });
  expect(messagesTab()).toEqual({ rows: 1, badge: 1 });
  return { viewer, other, phone, messagesTab };
}

test.each(directions)(
  '%s loses the other’s chat, its badge and their Hub card from an open app',
  async (_, block) => {
    const { viewer, other, phone, messagesTab } = await phoneWithUnreadChat();
    const search = { q: other.user.handle };
    const isInHub = () =>
      hubApi.endpoints.searchAgents
        .select(search)(phone.state())
        .data.pages[0].items.some(({ ownerId }) => ownerId === other.id);
    await phone.dispatch(hubApi.endpoints.searchAgents.initiate(search));
    expect(isInHub()).toBe(true);

    await block({ viewer, other });
    await eventually(messagesTab).toEqual({ rows: 0, badge: 0 });
    expect(isInHub()).toBe(false);
  },
);

test('the badge counts an unread chat again after unblocking', async () => {
  const { other, phone, messagesTab } = await phoneWithUnreadChat();
  const setBlocked = (isBlocked: boolean) =>
    phone.dispatch(peopleApi.endpoints.setBlocked.initiate({ id: other.id, isBlocked }));

  await setBlocked(true);
  await eventually(messagesTab).toEqual({ rows: 0, badge: 0 });
  await setBlocked(false);
  await eventually(messagesTab).toEqual({ rows: 1, badge: 1 });
});

test('reporting a Digital Self takes its unread chat out of the badge', async () => {
  const { visitor, owner, agent } = await newChat(app);
  await ask(visitor, agent);
  const phone = await phoneOf(app, visitor);
  await eventually(() => selectIsConnected(phone.state())).toBe(true);
  expect(phone.badge()).toBe(1);

  const subject = { kind: 'agent', id: agent.id, author: owner.user } as const;
  await phone.dispatch(reportsApi.endpoints.report.initiate({ subject, category: 'spam' }));
  await eventually(phone.badge).toBe(0);
});
