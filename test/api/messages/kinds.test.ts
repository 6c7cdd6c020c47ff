import { randomUUID } from 'node:crypto';
import { day } from '@meanwhile/backend/src/adapters/clock';
import { appendMessages } from '@meanwhile/backend/src/features/messages/append';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { upload, uploadPhoto } from '../uploads/steps';
import { sendContent, uploadRecording } from './steps';

const app = useServer();

test('each kind reads the same in its acknowledgement, event, history and preview', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const photo = await uploadPhoto(visitor);
  const recording = await uploadRecording(visitor);
  const file = await upload(visitor, 'Twelve mugs', 'order.txt');
  const sent = await Promise.all(
    [
      { kind: 'voice', uploadId: recording.id, waveform: [0, 49.6, 100] },
      { kind: 'text', body: 'Hello' },
      { kind: 'location', lat: 0, lng: -9.139337123456 },
      { kind: 'file', uploadId: file.id },
      { kind: 'image', uploadId: photo.id, body: ' Look ' },
    ].map((content) => sendContent(visitor, chat, content)),
  );

  expect(sent).toMatchObject([
    { seq: 1, body: '', waveform: [0, 50, 100], media: { kind: 'audio', durationSec: 1 } },
    { seq: 2, lang: 'en', media: null, mediaUrl: null },
    { seq: 3, lat: 0, lng: -9.139337123456 },
    { seq: 4, media: { name: 'order.txt' } },
    { seq: 5, body: 'Look', mediaUrl: photo.url, media: { width: 600, height: 400 } },
  ]);
  expect(await owner.events('message:new')).toEqual(sent);
  expect(await owner.messages(chat)).toEqual(sent);
  expect((await owner.view(chat)).lastMessage).toEqual(sent[4]);
});

test('a wrong message is refused alone, and leaves no gap', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const [theirs, photo, long] = await Promise.all([
    uploadPhoto(owner),
    uploadPhoto(visitor),
    uploadRecording(visitor, 301),
  ]);
  const cases = [
    [{ kind: 'text', body: 'First' }, 1],
    [{ kind: 'image', uploadId: theirs.id }, 'not_found'],
    [{ kind: 'file', uploadId: randomUUID() }, 'not_found'],
    [{ kind: 'video', uploadId: photo.id }, 'upload_wrong_kind'],
    [{ kind: 'voice', uploadId: long.id }, 'voice_too_long'],
    [{ kind: 'voice', uploadId: long.id, waveform: Array(65).fill(1) }, 'invalid_value'],
    [{ kind: 'location', lat: 91, lng: 0 }, 'location_invalid'],
    [{ kind: 'gift', gift: { id: 'crown' } }, 'invalid_value'],
    [{ kind: 'call', call: { mode: 'voice', state: 'missed', durationSec: 0 } }, 'invalid_value'],
    [{ kind: 'image', uploadId: photo.id }, 2],
  ];
  const outcomes = cases.map(([content]) =>
    sendContent(visitor, chat, content).then(
      ({ seq }) => seq,
      ({ code }) => code,
    ),
  );
  expect(await Promise.all(outcomes)).toEqual(cases.map(([, outcome]) => outcome));
  expect((await owner.view(chat)).unreadCount).toBe(2);
});

test('a photo is kept until the last message that shows it is deleted', async () => {
  const { owner, visitor, chat } = await newThread(app, { autoDm: false });
  const content = { kind: 'image', uploadId: (await uploadPhoto(visitor)).id };
  await sendContent(visitor, chat, content);
  await sendContent(visitor, chat, content);
  await app.advance(2 * day);

  const statuses = [];
  for (const { id, mediaUrl } of await owner.messages(chat)) {
    await visitor.call('deleteMessage', { params: { id } });
    await app.settle();
    statuses.push((await fetch(mediaUrl, { method: 'HEAD' })).status);
  }
  expect(statuses).toEqual([200, 404]);
});

test('a deleted pin keeps no coordinates, even if it is sent again', async () => {
  const { visitor, chat } = await newThread(app);
  const pin = { clientId: randomUUID(), kind: 'location', lat: 38.7, lng: -9.1 };
  const { id } = await sendContent(visitor, chat, pin);
  await visitor.call('deleteMessage', { params: { id } });
  expect(await sendContent(visitor, chat, pin)).toMatchObject({ id, lat: null, lng: null });
  expect(await visitor.messages(chat)).toEqual([]);
});

test('the line that a call leaves starts no wait, and is no part of one', async () => {
  const { owner, visitor, chat, ask, entries } = await newThread(app);
  const call = { mode: 'video', state: 'missed', durationSec: 0 } as const;
  const line = { conversationId: chat.id, senderId: visitor.id, byAgent: false, call };
  const miss = () =>
    app.ctx.db.transaction((tx) =>
      appendMessages(app.ctx, tx, [{ ...line, kind: 'call', clientId: randomUUID() }]),
    );

  await miss();
  expect(await owner.view(chat)).toMatchObject({ replyDueAt: null, lastMessage: { call } });
  await ask('Are you there?');
  await miss();
  await app.advance(theWait);
  expect(await entries()).toMatchObject([
    { question: 'Are you there?', attachments: [], needsYou: false },
  ]);
  expect(app.model.prompts[0].match(/"from"/g)).toHaveLength(1);
});
