import { randomUUID } from 'node:crypto';
import { timings } from '@meanwhile/contract';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { theWait } from '../../support/thread';
import { ask } from '../hub/steps';
import { moment, notFound, on, post, readAll, setStatus } from '../posts/steps';

const app = useServer();
let owner, fan, subject;
beforeEach(async () => {
  [owner, fan] = await Promise.all([app.owner(), app.signUp()]);
  subject = await post(owner);
  await fan.buy('credits_250');
});

const give = (sender, { type = 'agent', id }, body = {}) =>
  sender.call('sendGift', {
    body: { clientId: randomUUID(), giftTypeId: 'cake', targetKind: type, targetId: id, ...body },
  });

async function expectCakes(count) {
  expect(await fan.call('getWallet')).toMatchObject({ credits: 250 - count * 100 });
  expect(await owner.call('getWallet')).toMatchObject({ credits: 0, earnedCredits: count * 70 });
  expect(await owner.events('gift:received')).toHaveLength(count);
  expect(await readAll(owner, 'listNotifications')).toHaveLength(count);
}

test('the shop runs from 5 to 1,000 credits', async () => {
  const { items } = await fan.call('listGiftTypes');
  expect(items.map((type) => type.costCredits)).toEqual([5, 10, 20, 50, 100, 200, 300, 500, 1000]);
});

test.each([
  ['post', () => subject],
  ['moment', () => moment(owner)],
  ['story', () => post(owner, { type: 'story' })],
  ['agent', () => owner.call('getMyAgent')],
])('a gift to someone’s %s earns them 70 of 100, and tells them', async (targetKind, make) => {
  const gift = await give(fan, await make());
  expect(gift).toMatchObject({ targetKind, senderId: fan.id, ownerId: owner.id });
  await expectCakes(1);
  expect(await owner.events('gift:received')).toEqual([gift]);
});

test('a gift opens no chat with a Digital Self that is closed to chat', async () => {
  await give(fan, await owner.setAgent({ openToChat: false }));
  expect((await owner.call('listConversations')).items).toEqual([]);
  await expectCakes(1);
});

test('a gift to a Digital Self is one line in its Agent Chat, which asks nothing', async () => {
  const agent = await owner.setAgent({ pricePerMessageCredits: 5 });
  const chatId = async () => (await fan.call('getAgent', on(agent))).conversationId;
  await expect(give(fan, agent, { giftTypeId: 'crown' })).rejects.toMatchObject({ status: 402 });
  expect(await chatId()).toBeNull();

  const once = { clientId: randomUUID() };
  const [{ giftType }] = await Promise.all([give(fan, agent, once), give(fan, agent, once)]);
  await app.advance(theWait);
  const chat = { id: await chatId() };
  const lines = await fan.messages(chat);
  expect(lines).toMatchObject([{ kind: 'gift', gift: giftType, senderId: fan.id }]);
  expect(await owner.events('message:new')).toEqual(lines);
  expect(await owner.activity()).toEqual([]);
  expect(app.model.requests).toEqual([]);
  await expectCakes(1);

  await ask(fan, agent, { body: 'Open today?' });
  expect(await owner.activity()).toMatchObject([{ question: 'Open today?', attachments: [] }]);
  expect(JSON.stringify(app.model.requests)).not.toMatch(/cake/i);
  await fan.call('deleteMessage', on(lines[0]));
  expect(await fan.call('getWallet')).toMatchObject({ credits: 145 });
});

test('a gift that starts an Agent Chat follows the greeting that its sender saw', async () => {
  const agent = await owner.setAgent({ greeter: true });
  const { text } = await fan.call('greet', on(owner));
  await give(fan, agent);
  expect(await fan.events('message:new')).toMatchObject([
    { byAgent: true, body: text },
    { kind: 'gift' },
  ]);
});

test('the notification opens the gift, for its two people only, until a block', async () => {
  const gift = await give(fan, subject);
  expect(await readAll(owner, 'listNotifications')).toMatchObject([
    { kind: 'gift', quote: subject.text, opens: { kind: 'gift', id: gift.id } },
  ]);
  for (const person of [owner, fan]) expect(await person.call('getGift', on(gift))).toEqual(gift);
  await expect((await app.signUp()).call('getGift', on(gift))).rejects.toMatchObject(notFound);
  await owner.call('block', on(fan));
  await expect(fan.call('getGift', on(gift))).rejects.toMatchObject(notFound);
});

test('with 50 credits a gift of 100 is refused, and goes through after a top-up', async () => {
  const sender = await app.signUp();
  const once = { clientId: randomUUID() };
  await sender.buy('credits_50');
  await expect(give(sender, subject, once)).rejects.toMatchObject({
    status: 402,
    code: 'top_up_needed',
  });
  await expectCakes(0);
  expect(await sender.buy('credits_50')).toMatchObject({ credits: 100 });
  await give(sender, subject, once);
  expect(await sender.call('getWallet')).toMatchObject({ credits: 0 });
  expect((await owner.call('getPost', on(subject))).counts.gifts).toBe(1);
});

test('a clientId is sent once, at the same moment or after the post is gone', async () => {
  const once = { clientId: randomUUID() };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => give(fan, subject, once)));
  expect(repeats).toEqual([first, first]);
  expect((await fan.call('getPost', on(subject))).counts.gifts).toBe(1);
  await owner.call('deletePost', on(subject));
  expect(await give(fan, subject, once)).toEqual(first);
  await expectCakes(1);
});

test('gifts sent together never spend more than the balance', async () => {
  await Promise.allSettled([1, 2, 3, 4, 5].map(() => give(fan, subject)));
  await expectCakes(2);
  expect((await fan.call('getPost', on(subject))).counts.gifts).toBe(2);
});

test('no gift goes to yourself', async () => {
  for (const target of [subject, await owner.call('getMyAgent')])
    await expect(give(owner, target)).rejects.toMatchObject({ status: 422, code: 'not_yourself' });
});

test.each([
  ['the owner blocks the sender', () => owner.call('block', on(fan))],
  ['the sender blocks the owner', () => fan.call('block', on(owner))],
  ['the owner is banned', () => setStatus(app, owner, 'banned')],
])('no gift goes through once %s', async (_, part) => {
  const targets = [subject, await owner.call('getMyAgent')];
  await part();
  for (const target of targets) await expect(give(fan, target)).rejects.toMatchObject(notFound);
  expect(await fan.call('getWallet')).toMatchObject({ credits: 250 });
});

test('no gift goes to what the sender cannot see, and none of an unknown type', async () => {
  const targets = [
    await post(owner, { audience: 'close_friends' }),
    await post(owner, { hiddenFrom: [fan.id] }),
    await post(owner, { ageRestricted: true }),
    await post(owner, { type: 'story' }),
    await (await app.signUp()).call('getMyAgent'),
    { type: 'moment', id: subject.id },
    { type: 'post', id: randomUUID() },
  ];
  await app.advance(timings.storyLastsMs);
  for (const target of targets) await expect(give(fan, target)).rejects.toMatchObject(notFound);
  await expect(give(fan, subject, { giftTypeId: 'pony' })).rejects.toMatchObject(notFound);
  await expectCakes(0);
});
