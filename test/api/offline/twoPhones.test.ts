import { markRead, sendMessage } from '@meanwhile/mobile/src/features/chat/state/chatThunks';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { phoneOf } from './phones';

const app = useServer();

const step = fc.record({
  act: fc.constantFrom('receive', 'receive', 'delete', 'read', 'write', 'drop', 'reconnect'),
  phone: fc.nat(1),
  chat: fc.nat(1),
  back: fc.nat(2),
});

const counts = ({ unreadCount, readSeq, peerReadSeq, lastMessage }) => ({
  unreadCount,
  readSeq,
  peerReadSeq,
  last: lastMessage?.seq,
});
const seqs = (messages) => messages.map(({ seq }) => seq);

async function play(steps) {
  const [maya, ...peers] = await Promise.all([app.signUp(), app.signUp(), app.signUp()]);
  const chats = await Promise.all(peers.map((peer) => peer.open(maya)));
  const received = await Promise.all(
    peers.map(async (peer, n) => [await peer.send(chats[n], 'Hi')]),
  );
  const phones = await Promise.all([phoneOf(app, maya), phoneOf(app, maya)]);
  await Promise.all(phones.flatMap((phone) => chats.map(phone.open)));
  const written: string[] = [];

  try {
    for (const [number, one] of steps.entries()) {
      const [phone, chat, peer] = [phones[one.phone], chats[one.chat], peers[one.chat]];
      const acts = {
        async receive() {
          await peer.emit('message:read', { conversationId: chat.id });
          received[one.chat].unshift(await peer.send(chat, 'News'));
        },
        async delete() {
          const [message] = received[one.chat].splice(one.back, 1);
          if (message) await peer.call('deleteMessage', { params: { id: message.id } });
        },
        read: () =>
          phone.dispatch(markRead(chat.id, phone.history(chat)?.messages.at(-1)?.seq ?? 0)),
        write() {
          const body = `${one.chat}/${one.phone}/${number}`;
          written.push(body);
          phone.dispatch(sendMessage({ conversationId: chat.id, kind: 'text', body }));
        },
        drop: () => phone.device.setOnline(false),
        reconnect: () => phone.device.setOnline(true),
      };
      await acts[one.act]();
    }
    for (const phone of phones) phone.device.setOnline(true);

    await vi.waitFor(async () => {
      for (const phone of phones) {
        expect(phone.state()).toMatchObject({
          connection: { isConnected: true },
          outbox: { queue: [] },
          wishes: { queue: [] },
        });
      }
      const { conversations } = await maya.call('countUnread');
      for (const [chatNumber, chat] of chats.entries()) {
        const [view, messages] = await Promise.all([maya.view(chat), maya.messages(chat)]);
        for (const [phoneNumber, phone] of phones.entries()) {
          const isItsOwn = (body: string) => body.startsWith(`${chatNumber}/${phoneNumber}/`);
          expect(messages.map(({ body }) => body).filter(isItsOwn)).toEqual(
            written.filter(isItsOwn),
          );
          expect(seqs(phone.history(chat)?.messages)).toEqual(seqs(messages));
          expect(counts(phone.view(chat))).toEqual(counts(view));
          expect(phone.badge()).toBe(conversations);
        }
      }
    }, 10_000);
  } finally {
    for (const phone of phones) phone.quit();
  }
}

test('whatever happens while they come and go, two phones end up agreeing with the server', async () => {
  const stories = fc.array(step, { minLength: 10, maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(stories, play), { seed: 4, numRuns: 20, endOnFailure: true });
});
