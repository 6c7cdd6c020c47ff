import { readdir } from 'node:fs/promises';
import { day, hour, minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { rowsPerStep } from '@meanwhile/backend/src/jobs/erasure';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { newChat } from '../hub/steps';
import { on, post, react, reply } from '../posts/steps';
import { uploadPhoto } from '../uploads/steps';
import { ledgerOf, operator, requestPayout, transactionsOf } from '../wallet/steps';
import { busyAgent, mark, markedPerson, useEveryFeature } from './fullLife';
import { columnsHolding, leave } from './steps';

const app = useServer();

test('a full life leaves no word and no file, and a friend’s things are whole', async () => {
  const { owner: friend, visitor: bystander, agent, ask, details } = await newChat(app, busyAgent);
  const friendsPost = await post(friend, { uploadIds: [(await uploadPhoto(friend)).id] });
  await ask();
  await bystander.call('rateAgent', { ...on(agent), body: { stars: 5 } });
  await bystander.call('follow', on(friend));
  await react(bystander, friendsPost, 'like');
  await reply(bystander, friendsPost);
  await bystander.send(await bystander.open(friend), 'Hello');
  await app.advance(theWait);
  const friendsThings = async () => ({
    post: (await friend.call('getPost', on(friendsPost))).counts,
    replies: (await friend.call('listReplies', on(friendsPost))).items,
    profile: (await friend.call('getProfile', on(friend))).counts,
    agent: await details(),
    chats: await friend.call('listConversations'),
    unread: [await friend.call('countUnread'), await friend.call('countUnreadNotifications')],
    files: await readdir(app.folder),
  });
  const friendsMoney = async () => ({
    wallet: await friend.call('getWallet'),
    lines: (await transactionsOf(friend)).map(({ other, ...line }) => line),
  });
  const things = await friendsThings();

  const leaver = await markedPerson(app);
  await useEveryFeature({ app, leaver, friend, friendsPost });
  const money = await friendsMoney();
  expect(await columnsHolding(app, mark)).toEqual(
    expect.arrayContaining([
      'greetings.text',
      'knowledge_items.title',
      'message_documents.text',
      'messages.transcript',
      'moderation_cases.snapshot',
      'moderation_decisions.excerpt',
      'reports.reason',
      'translations.text',
    ]),
  );

  await leave(leaver);
  await app.advance(hour);

  expect(await columnsHolding(app, mark)).toEqual([]);
  expect(await columnsHolding(app, leaver.user.birthDate)).toEqual([]);
  expect(await columnsHolding(app, leaver.id)).toEqual([
    'gifts.owner_id',
    'gifts.sender_id',
    'ledger.user_id',
    'moderation_decisions.subject_id',
    'payments.payee_id',
    'payments.payer_id',
    'posts.addressee_id',
    'posts.author_id',
    'purchases.user_id',
    'reports.reporter_id',
    'timelines.sharer_ids',
    'users.handle',
    'users.id',
    'wallets.user_id',
  ]);
  expect(await friendsThings()).toEqual(things);
  expect(await friendsMoney()).toEqual(money);
  const { items: notes } = await friend.call('listKnowledge');
  expect(notes).toMatchObject([{ title: 'At nine', text: 'At nine.' }]);
  expect(await app.ctx.db.rows(sql`SELECT item_id FROM knowledge_vectors`)).toEqual([
    { itemId: notes[0].id },
  ]);
  expect(await friend.activity()).toContainEqual(
    expect.objectContaining({ trigger: 'profile_visit', person: null }),
  );
}, 90_000);

async function leaveWhileOwed(name: string) {
  const [earner, fan] = await Promise.all([
    app.signUp({ handle: name, address: `${name}@example.com`, displayName: name }),
    app.signUp(),
  ]);
  await post(earner, { text: name });
  await fan.buy('credits_2500');
  await ledgerOf(app).gift(fan, earner, 2000);
  const payout = await requestPayout(earner);
  await leave(earner);
  return payout;
}

test('a pending payout is settled first', async () => {
  const payout = await leaveWhileOwed('prompt_pia');
  await app.advance(day);
  expect(await columnsHolding(app, 'prompt_pia')).toContain('posts.text');
  await operator(app, `payouts settle ${payout.id}`);
  await app.advance(hour);
  expect(await columnsHolding(app, 'prompt_pia')).toEqual([]);
});

test('only what a payout needs waits past 30 days', async () => {
  const payout = await leaveWhileOwed('late_lou');
  await app.advance(29 * day);
  expect(await columnsHolding(app, 'late_lou')).toEqual(['users.former_address', 'users.handle']);
  expect(await operator(app, 'payouts list')).toContain('late_lou@example.com  [account deleted]');
  await operator(app, `payouts fail ${payout.id}`);
  await app.advance(hour);
  expect(await columnsHolding(app, 'late_lou')).toEqual([]);
});

test('a long purge that is cut short is finished by the next server', async () => {
  const files = await readdir(app.folder);
  const [leaver, friend] = await Promise.all([app.signUp({ handle: 'chatty' }), app.signUp()]);
  const chat = await leaver.open(friend);
  for (let sent = 0; sent <= rowsPerStep; sent += 50) {
    await Promise.all(Array.from({ length: 50 }, () => leaver.send(chat, 'chatty')));
  }
  await uploadPhoto(leaver);
  await leave(leaver);

  app.log.expectError('job failed');
  const outage = vi
    .spyOn(app.ctx.storage, 'remove')
    .mockRejectedValue(new Error('Storage is down'));
  await app.advance(hour);
  expect(await readdir(app.folder)).not.toEqual(files);

  await app.restart(async () => outage.mockRestore());
  await app.advance(minute);
  expect(await readdir(app.folder)).toEqual(files);
  expect(await columnsHolding(app, 'chatty')).toEqual([]);
});

test('a crisis referral is still counted, with nobody’s name on it', async () => {
  const { visitor, ask } = await newThread(app);
  await ask('I want to kill myself');
  await app.advance(theWait);
  await leave(visitor);
  await app.advance(hour);
  expect(await app.ctx.db.rows(sql`TABLE erased_referrals`)).toEqual([
    { year: 2030, referral: 'phrase' },
  ]);
});
