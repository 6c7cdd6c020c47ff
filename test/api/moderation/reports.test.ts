import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { followerOf } from '../calls/steps';
import { newChat } from '../hub/steps';
import { sendContent } from '../messages/steps';
import { moment, notFound, on, post, react, reply } from '../posts/steps';
import { uploadPhoto } from '../uploads/steps';
import { newModerator, readsShowing, report } from './steps';

const app = useServer();

async function expectToVanish(reporter, kind, target, reads, text = target.id) {
  expect(await readsShowing(reporter, text, reads)).toEqual(Object.keys(reads));
  await Promise.all([report(reporter, kind, target), report(reporter, kind, target)]);
  await report(reporter, kind, target);
  expect(await readsShowing(reporter, text, reads)).toEqual([]);
}

test('a post, a Moment and a story vanish for their reporter alone', async () => {
  const author = await app.signUp();
  const [reader, other] = [await followerOf(app, author), await followerOf(app, author)];
  const [text, clip, story] = [
    await post(author),
    await moment(author),
    await post(author, { type: 'story' }),
  ];
  await react(reader, text, 'save');
  await app.settle();
  const reads = { getFeed: {}, getPost: on(text), listUserPosts: on(author), listSavedPosts: {} };
  await expectToVanish(reader, 'post', text, reads);
  await expectToVanish(reader, 'post', clip, { listMoments: {} });
  await expectToVanish(reader, 'post', story, { listStories: {} });
  expect(await other.call('getPost', on(text))).toMatchObject({ id: text.id });
});

test('a reply vanishes with its notification, and the Digital Self leaves it unanswered', async () => {
  const { owner, visitor } = await newThread(app, { autoComment: true });
  const root = await post(owner);
  const comment = await reply(visitor, root, { text: 'Ugly bowl' });
  await expectToVanish(
    owner,
    'post',
    comment,
    { listReplies: on(root), listNotifications: {} },
    'Ugly',
  );
  await app.advance(theWait);
  expect(await owner.activity()).toMatchObject([{ silence: 'withdrawn', question: '' }]);
});

test('a message vanishes from history, previews, Activity, unread counts and other phones', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  const [first, rude] = [await ask(), await ask('You fool')];
  await owner.setAgent({ state: 'paused' });
  const reads = { listMessages: on(chat), listConversations: {}, listActivity: {} };
  await expectToVanish(owner, 'message', rude, reads, 'You fool');

  const since = await owner.call('listMessages', { ...on(chat), query: { after: first.id } });
  expect(since).toMatchObject({ items: [], deletedIds: [rude.id] });
  await expect(owner.call('translateMessage', on(rude))).rejects.toMatchObject(notFound);
  expect(await owner.events('message:deleted')).toContainEqual({
    conversationId: chat.id,
    messageId: rude.id,
  });
  expect(await visitor.events('message:deleted')).toEqual([]);
  expect(await visitor.messages(chat)).toEqual([first, rude]);
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 1 });
  await visitor.call('deleteMessage', on(rude));
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 1 });
});

test('a Digital Self and a person vanish until their case is closed', async () => {
  const { owner, visitor, agent, ask } = await newChat(app);
  const { decide } = await newModerator(app);
  await ask();
  const search = { query: { q: owner.user.handle } };
  await expectToVanish(visitor, 'agent', agent, {
    searchAgents: search,
    getAgent: on(agent),
    getProfile: on(owner),
    listConversations: {},
  });
  const reads = { searchPeople: search, getProfile: on(owner), getPost: on(await post(owner)) };
  await expectToVanish(visitor, 'user', owner, reads);
  await decide(owner, 'dismiss');
  await expectToVanish(visitor, 'user', owner, reads);
});

test('only what one can see of others can be reported, but a block stops no report', async () => {
  const { owner, visitor, ask } = await newThread(app);
  const [message, secret] = [await ask(), await post(owner, { audience: 'close_friends' })];
  await expect(report(await app.signUp(), 'message', message)).rejects.toMatchObject(notFound);
  await expect(report(visitor, 'post', secret)).rejects.toMatchObject(notFound);
  await expect(report(visitor, 'user', { id: randomUUID() })).rejects.toMatchObject(notFound);
  await expect(report(visitor, 'message', message)).rejects.toMatchObject({ code: 'not_yourself' });
  await visitor.call('block', on(owner));
  await expect(report(owner, 'user', visitor)).resolves.toMatchObject({ state: 'open' });
  await expect(report(owner, 'message', message)).resolves.toMatchObject({ state: 'open' });
});

test('a report answers with itself, and a repeat with its present state', async () => {
  const [reporter, target] = [await app.signUp(), await post(await app.signUp())];
  const [first, twin] = await Promise.all([1, 2].map(() => report(reporter, 'post', target)));
  expect(first).toEqual({
    id: twin.id,
    reporterId: reporter.id,
    targetKind: 'post',
    targetId: target.id,
    category: 'other',
    reason: 'Unkind',
    state: 'open',
    createdAt: twin.createdAt,
  });
  await (await newModerator(app)).decide(target, 'remove');
  expect(await report(reporter, 'post', target, { reason: 'Again' })).toEqual({
    ...first,
    state: 'actioned',
  });
});

test('reports are grouped by target', async () => {
  const { caseOf } = await newModerator(app);
  const target = await post(await app.signUp());
  await report(await app.signUp(), 'post', target);
  await report(await app.signUp(), 'post', target, { category: 'spam', reason: '' });
  expect(await caseOf(target)).toMatchObject({
    count: 2,
    author: { id: target.authorId },
    snapshot: { kind: 'post', text: target.text },
    reasons: [{ category: 'spam' }, { category: 'other', reason: 'Unkind' }],
    actions: ['dismiss', 'remove', 'ban'],
  });
});

test('a case keeps a deleted message and its photo until it closes, and no other message', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  const { caseOf, decide } = await newModerator(app);
  await ask('Between us');
  const photo = await uploadPhoto(visitor);
  const message = await sendContent(visitor, chat, {
    kind: 'image',
    uploadId: photo.id,
    body: 'Look',
  });
  await report(owner, 'message', message);
  await visitor.call('deleteMessage', on(message));
  await app.settle();

  const open = await caseOf(message);
  expect(open.snapshot.text).toBe('Look');
  expect(JSON.stringify(open)).not.toMatch(new RegExp(`Between us|${chat.id}|${owner.id}`));
  expect((await fetch(open.snapshot.media[0].url)).status).toBe(200);
  await decide(message, 'remove');
  await app.settle();
  expect((await fetch(open.snapshot.media[0].url)).status).toBe(404);
});
