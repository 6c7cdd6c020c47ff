import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from '@meanwhile/backend/src/db/database';
import { replyTimerKind } from '@meanwhile/backend/src/features/agents/replies/waitQueue';
import { setTimers } from '@meanwhile/backend/src/jobs/timers';
import { mayPass } from '@meanwhile/mobile/src/api/failure';
import { sendMessage } from '@meanwhile/mobile/src/features/chat/state/chatThunks';
import { giftsApi } from '@meanwhile/mobile/src/features/gifts/giftsApi';
import { expect, onTestFinished } from 'vitest';
import { gather, price, type Member, type Visit } from './people';
import type { Site } from './site';

export type Load = Awaited<ReturnType<typeof startLoad>>;

const roundMs = 150;
/** Keeps each chat under the Digital Self's hourly limit. */
const mostQuestions = 25;

/** Six phones that write, upload, give and ask, round after round, until `stop`. */
export async function startLoad(site: Site) {
  const visits = await gather(site);
  const written: { senderId: string; to: string; text: string }[] = [];
  const gifts: { visit: Visit; credits?: number }[] = [];
  let round = 0;
  let isOver = false;

  /** In the order written. A file counts as its name, which is also all that it holds. */
  const textsOf = ({ person }: Member, { id }: { id: string }) =>
    written
      .filter(({ senderId, to }) => senderId === person.id && to === id)
      .map(({ text }) => text);

  function write({ person, phone }: Member, { id }: { id: string }, content = {}) {
    const text = `Are you open on day ${written.length}?`;
    written.push({ senderId: person.id, to: id, text });
    phone.dispatch(sendMessage({ conversationId: id, kind: 'text', body: text, ...content }));
  }

  function sendFile({ visitor: { person, phone }, friendChat: { id } }: Visit) {
    const name = `notes-${written.length}.txt`;
    written.push({ senderId: person.id, to: id, text: name });
    phone.device.files.set(name, new Blob([name]));
    const file = { uri: name, name, mimeType: 'text/plain' };
    phone.dispatch(sendMessage({ conversationId: id, kind: 'file', file }));
  }

  function askOwner({ visitor, ownerChat }: Visit) {
    if (textsOf(visitor, ownerChat).length < mostQuestions) write(visitor, ownerChat);
  }

  function payAgent({ visitor, agent }: Visit) {
    const question = { agentId: agent.id, price };
    if (textsOf(visitor, agent).length < mostQuestions) write(visitor, agent, { question });
  }

  /** The app repeats no payment by itself, so this is the person pressing Send again. */
  async function give(visit: Visit) {
    const gift: (typeof gifts)[number] = { visit };
    gifts.push(gift);
    const send = giftsApi.endpoints.sendGift.initiate({
      clientId: randomUUID(),
      giftTypeId: 'heart',
      targetKind: 'agent',
      targetId: visit.agent.id,
    });
    while (!isOver) {
      const { data, error } = await visit.visitor.phone.dispatch(send);
      gift.credits = data?.giftType.costCredits;
      if (data || !mayPass(error)) return;
      await pause(3 * roundMs);
    }
  }

  /** Production follows the system's clock, so the two minutes are taken off each new wait. */
  const makeRepliesDue = () =>
    site.db.run(sql`
      WITH due AS (
        UPDATE agent_waits SET due_at = now() WHERE trigger = 'dm' AND due_at > now()
        RETURNING id, due_at
      ) ${setTimers(replyTimerKind, sql`TABLE due`)}`);

  const turns = [askOwner, payAgent, give, sendFile];
  const playing = setInterval(() => {
    for (const visit of visits) {
      write(visit.visitor, visit.friendChat);
      write(visit.friend, visit.friendChat);
      void turns[round % turns.length](visit);
    }
    round++;
    // A fault may cut this connection too, and the next round makes up for it.
    void Promise.allSettled([makeRepliesDue()]);
  }, roundMs);

  const stop = () => clearInterval(playing);
  onTestFinished(() => {
    isOver = true;
    stop();
  });

  /** Waits until everything has been done this many more times. */
  async function cycles(count: number) {
    const last = round + count * turns.length;
    await expect.poll(() => round).toBeGreaterThanOrEqual(last);
  }

  await cycles(2);
  return { visits, gifts, textsOf, makeRepliesDue, cycles, stop };
}
