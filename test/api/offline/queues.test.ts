import { wished } from '@meanwhile/mobile/src/api/wishes/wishes';
import {
  cancelMessage,
  markRead,
  sendMessage,
} from '@meanwhile/mobile/src/features/chat/state/chatThunks';
import { savedHistory } from '@meanwhile/mobile/src/features/chat/state/history';
import { outbox } from '@meanwhile/mobile/src/features/chat/state/outbox';
import { signOut } from '@meanwhile/mobile/src/features/session/sessionThunks';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { canvas } from '../uploads/steps';
import { phoneOf } from './phones';

const app = useServer();
const file = { uri: 'picked', name: 'vase.jpg', mimeType: 'image/jpeg' };

async function mayaAndTheo() {
  const [maya, theo] = await Promise.all([app.signUp(), app.signUp()]);
  const chat = await theo.open(maya);
  await theo.send(chat, 'Hello');
  const phone = await phoneOf(app, maya);
  const photo = new Blob([await canvas().jpeg().toBuffer()]);
  phone.device.files.set(file.uri, photo);
  return {
    maya,
    theo,
    chat,
    phone,
    photo,
    write: (body: string, { id } = chat) =>
      phone.dispatch(sendMessage({ conversationId: id, kind: 'text', body })),
    sendPhoto: () => phone.dispatch(sendMessage({ conversationId: chat.id, kind: 'image', file })),
    stored: async (where = chat) =>
      (await maya.messages(where)).map(({ body, kind }) => body || kind),
    kept: async () => Object.keys(await phone.device.keptFiles.list()),
    unsent: () => phone.state().outbox.queue,
  };
}

test('a photo outlasts the picker’s file and a relaunch, keeps its place, and is then removed', async () => {
  const { phone, write, sendPhoto, stored, kept, unsent } = await mayaAndTheo();
  phone.device.setOnline(false);
  write('Before');
  sendPhoto();
  write('After');
  await expect.poll(() => unsent()[1].isKept).toBe(true);
  phone.device.files.delete(file.uri);

  await phone.relaunch();
  phone.device.setOnline(true);

  await expect.poll(() => stored()).toEqual(['Hello', 'Before', 'image', 'After']);
  await expect.poll(kept).toEqual([]);
});

test('a slow upload holds up only its own conversation, until it is cancelled', async () => {
  const { maya, phone, write, sendPhoto, stored, kept, unsent } = await mayaAndTheo();
  const other = await maya.open(await app.signUp());
  phone.device.uploader.upload = ({ signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((_, reject) => signal?.addEventListener('abort', reject));
  };
  sendPhoto();
  await expect.poll(() => Object.values(phone.state().uploadProgress)).toEqual([0.4]);
  write('Behind it');
  write('Elsewhere', other);
  await expect.poll(() => stored(other)).toEqual(['Elsewhere']);
  expect(await stored()).toEqual(['Hello']);

  phone.dispatch(cancelMessage(unsent()[0].message.clientId));

  await expect.poll(() => stored()).toEqual(['Hello', 'Behind it']);
  await expect.poll(kept).toEqual([]);
});

test('a file that cannot be kept is refused, holds up nothing, and can be retried', async () => {
  const { phone, photo, write, sendPhoto, stored, unsent } = await mayaAndTheo();
  phone.device.files.delete(file.uri);
  sendPhoto();
  write('After');
  await expect.poll(() => stored()).toEqual(['Hello', 'After']);
  expect(unsent()[0].refusal).toEqual({ code: 'file_not_kept' });

  phone.device.files.set(file.uri, photo);
  phone.dispatch(outbox.actions.retried(unsent()[0].message.clientId));

  await expect.poll(() => stored()).toEqual(['Hello', 'After', 'image']);
});

test('signing out removes pending media', async () => {
  const { phone, sendPhoto, kept } = await mayaAndTheo();
  phone.device.setOnline(false);
  sendPhoto();
  await expect.poll(kept).toHaveLength(1);

  await phone.dispatch(signOut());

  await expect.poll(kept).toEqual([]);
});

test('read marks and follows made offline outlast a relaunch, and a refused one is dropped', async () => {
  const { maya, theo, chat, phone } = await mayaAndTheo();
  const blocker = await app.signUp();
  await blocker.call('block', { params: { id: maya.id } });
  phone.device.setOnline(false);
  phone.dispatch(wished({ kind: 'follow', id: blocker.id, value: true }));
  for (const value of [true, false, true])
    phone.dispatch(wished({ kind: 'follow', id: theo.id, value }));
  phone.dispatch(markRead(chat.id, 1));

  await phone.relaunch();
  expect(phone.state().wishes.queue).toHaveLength(3);
  expect([phone.view(chat)?.unreadCount, phone.badge()]).toEqual([0, 0]);
  phone.device.setOnline(true);

  await expect.poll(() => phone.state().wishes.queue).toEqual([]);
  expect(await maya.view(chat)).toMatchObject({ readSeq: 1, unreadCount: 0 });
  expect((await maya.call('getProfile', { params: { id: theo.id } })).isFollowing).toBe(true);
});

test('a long history is saved shortened, and catches up without a gap', async () => {
  const { theo, chat, phone } = await mayaAndTheo();
  const held = () => phone.history(chat)?.messages.map(({ seq }) => seq);
  const range = (from: number, to: number) =>
    Array.from({ length: to - from + 1 }, (_, n) => from + n);
  await phone.open(chat);
  const sent = await Promise.all(range(2, 200).map((seq) => theo.send(chat, `Line ${seq}`)));
  await expect.poll(held).toHaveLength(200);
  phone.device.setOnline(false);

  await phone.relaunch();
  expect(held()).toEqual(range(201 - savedHistory.messages, 200));

  await theo.call('deleteMessage', { params: { id: sent.at(-1)?.id } });
  await theo.send(chat, 'Meanwhile');
  phone.device.setOnline(true);
  await expect.poll(held).toEqual([...range(101, 199), 201]);
  const query = { cursor: phone.history(chat)?.olderCursor };
  const older = await theo.call('listMessages', { params: { id: chat.id }, query });
  expect(older.items.at(-1)?.seq).toBe(100);
});
