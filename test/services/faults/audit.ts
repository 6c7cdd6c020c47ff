import { sql } from '@meanwhile/backend/src/db/database';
import { earningsOf, type Message } from '@meanwhile/contract';
import { outbox } from '@meanwhile/mobile/src/features/chat/state/outbox';
import { walletApi } from '@meanwhile/mobile/src/features/wallet/walletApi';
import { expect, vi } from 'vitest';
import type { Load } from './load';
import { price, startingCredits, type Member, type Visit } from './people';
import type { Site } from './site';

const patiently = { timeout: 25_000, interval: 200 };

export const unsentBy = ({ phone }: Member) => outbox.selectors.all(phone.state());
const membersOf = ({ visitor, friend, owner }: Visit) => [visitor, friend, owner];
const idsOf = (messages: Message[] = []) => messages.map(({ id }) => id);
const textsBy = ({ person }: Member, messages: Message[]) =>
  messages
    .filter(({ senderId, kind }) => senderId === person.id && kind !== 'gift')
    .map(({ media, body }) => media?.name ?? body);

async function allMessages({ person }: Member, { id }: { id: string }) {
  const messages: Message[] = [];
  let cursor: string | null = null;
  do {
    const page = await person.call('listMessages', { params: { id }, query: { cursor } });
    messages.unshift(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

async function expectAtRest({ db }: Site, load: Load) {
  // A paid question that failed waits for the person to press Retry. Nothing else gets any help.
  for (const { visitor } of load.visits) {
    for (const { question, refusal, message } of unsentBy(visitor)) {
      if (question && refusal) visitor.phone.dispatch(outbox.actions.retried(message.clientId));
    }
  }
  await load.makeRepliesDue();
  expect(load.visits.flatMap(membersOf).flatMap(unsentBy), 'unsent messages').toEqual([]);
  expect(load.gifts.filter(({ credits }) => !credits).length, 'unsent gifts').toBe(0);
  expect(await db.rows(sql`SELECT trigger FROM agent_waits`), 'replies still owed').toEqual([]);
}

async function expectEachMessageOnce(site: Site, load: Load, visit: Visit) {
  const { visitor, friend, friendChat } = visit;
  const messages = await allMessages(friend, friendChat);
  for (const sender of [visitor, friend]) {
    expect(textsBy(sender, messages)).toEqual(load.textsOf(sender, friendChat));
  }
  for (const { url, name } of messages.flatMap(({ media }) => media ?? [])) {
    const { pathname, search } = new URL(url);
    expect(await (await fetch(site.urls[0] + pathname + search)).text()).toBe(name);
  }
}

async function expectEachReplyOnce({ db }: Site, load: Load, { visitor, ownerChat }: Visit) {
  const messages = await allMessages(visitor, ownerChat);
  expect(textsBy(visitor, messages)).toEqual(load.textsOf(visitor, ownerChat));

  const replies = await db.rows<{ id: string; firstSeq: number; lastSeq: number }>(sql`
    SELECT output_message_id AS id, first_seq, last_seq FROM agent_actions
    WHERE thread_id = ${ownerChat.id} ORDER BY position`);
  expect(idsOf(messages.filter(({ byAgent }) => byAgent))).toEqual(replies.map(({ id }) => id));
  for (const { seq } of messages.filter(({ byAgent }) => !byAgent)) {
    const answers = replies.filter(({ firstSeq, lastSeq }) => firstSeq <= seq && seq <= lastSeq);
    expect(answers, `replies to message ${seq}`).toHaveLength(1);
  }
}

async function expectEachPaymentOnce(load: Load, visit: Visit) {
  const { visitor, owner, agent } = visit;
  const questions = load.textsOf(visitor, agent);
  const { conversationId } = await visitor.person.call('getAgent', { params: { id: agent.id } });
  const chat = await allMessages(visitor, { id: conversationId });
  // A question that was retried comes after those that got through.
  expect(textsBy(visitor, chat).sort()).toEqual(questions.toSorted());
  expect(textsBy(owner, chat), 'paid replies').toHaveLength(questions.length);

  const gifts = load.gifts.filter((gift) => gift.visit === visit);
  expect(chat.filter(({ kind }) => kind === 'gift')).toHaveLength(gifts.length);

  const spent = gifts.reduce((sum, { credits }) => sum + credits, questions.length * price);
  expect((await visitor.person.call('getWallet')).credits).toBe(startingCredits - spent);
  expect((await owner.person.call('getWallet')).earnedCredits).toBe(earningsOf(spent));
}

async function expectBalancedLedger({ db }: Site) {
  const held = await db.rows(sql`SELECT id FROM payments WHERE state = 'pending'`);
  expect(held, 'fees still held').toEqual([]);
  const unbalanced = await db.rows(sql`
    SELECT user_id FROM wallets wallet
    WHERE credits + earned_credits <> (SELECT sum(credits) FROM ledger WHERE user_id = wallet.user_id)`);
  expect(unbalanced, 'wallets that differ from their ledger').toEqual([]);
}

async function expectCaughtUp(visit: Visit) {
  const { visitor, friend, owner, friendChat, ownerChat } = visit;
  for (const [peer, chat] of [
    [friend, friendChat],
    [owner, ownerChat],
  ] as const) {
    const stored = idsOf(await allMessages(peer, chat));
    for (const { phone } of [visitor, peer]) {
      expect(idsOf(phone.history(chat)?.messages), 'messages on a phone').toEqual(stored);
      expect(phone.view(chat)?.lastMessage?.id, 'the preview on a phone').toBe(stored.at(-1));
    }
  }
  for (const { person, phone } of membersOf(visit)) {
    expect(phone.state().connection.isConnected).toBe(true);
    expect(phone.badge()).toBe((await person.call('countUnread')).conversations);
    const { data: wallet } = walletApi.endpoints.getWallet.select()(phone.state());
    expect(wallet).toEqual(await person.call('getWallet'));
  }
}

/** Ends the load, and checks all that no fault may change. */
export async function audit(site: Site, load: Load) {
  load.stop();
  await vi.waitFor(() => expectAtRest(site, load), patiently);
  for (const visit of load.visits) {
    await expectEachMessageOnce(site, load, visit);
    await expectEachReplyOnce(site, load, visit);
    await expectEachPaymentOnce(load, visit);
    await vi.waitFor(() => expectCaughtUp(visit), patiently);
  }
  await expectBalancedLedger(site);
  for (const { child, output } of site.servers) expect(child.exitCode, output()).toBeNull();
}
