import { sql } from '@meanwhile/backend/src/db/database';
import { beforeEach, expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { sendContent, uploadRecording } from '../messages/steps';
import { uploadPhoto } from '../uploads/steps';

const app = useServer();
const transcribe = vi.fn();

beforeEach(() => {
  transcribe.mockReset().mockResolvedValue(' When do you\n open? [BLANK_AUDIO]');
  app.ctx.models.speech = { transcribe };
});

async function withVoiceNote() {
  const thread = await newThread(app);
  const { id: uploadId } = await uploadRecording(thread.visitor);
  const speak = () => sendContent(thread.visitor, thread.chat, { kind: 'voice', uploadId });
  return { ...thread, speak, note: await speak() };
}

test('a voice note is heard once, answered as text, and forgotten when deleted', async () => {
  const { visitor, note, entries } = await withVoiceNote();
  app.model.fail();
  await app.advance(theWait);
  app.model.answer();
  await app.advance(theWait);

  expect(transcribe).toHaveBeenCalledOnce();
  expect(app.model.prompts[1]).toContain('"new":true,"text":"When do you open?"');
  expect(await entries()).toMatchObject([
    { question: 'When do you open?', attachments: ['heard_voice'], needsYou: false },
  ]);

  await visitor.call('deleteMessage', { params: { id: note.id } });
  expect(await entries()).toMatchObject([{ question: '', attachments: [] }]);
  const row = await app.ctx.db.one(
    sql`SELECT transcript, media FROM messages WHERE id = ${note.id}`,
  );
  expect(row).toEqual({ transcript: null, media: null });
});

test.each([
  ['there is no speech model', () => delete app.ctx.models.speech],
  ['the speech model fails', () => transcribe.mockRejectedValue(new Error('Down'))],
  ['it holds no words', () => transcribe.mockResolvedValue(' (wind blowing) ...')],
])('a voice note goes to the owner if %s', async (_, arrange) => {
  arrange();
  const { entries } = await withVoiceNote();
  await app.advance(theWait);
  expect(app.model.prompts[0]).toContain('"unseen":"voice note"');
  expect(await entries()).toMatchObject([
    { attachments: ['voice'], silence: null, needsYou: true },
  ]);
});

test('what it cannot see needs the owner whatever the model says, and is never left unanswered', async () => {
  const { visitor, chat, ask, entries } = await newThread(app);
  const photo = await uploadPhoto(visitor);
  await ask();
  await app.advance(theWait);
  await sendContent(visitor, chat, { kind: 'image', uploadId: photo.id, body: 'Thanks' });
  await sendContent(visitor, chat, { kind: 'location', lat: 38.7123, lng: -9.1 });
  app.model.answer({ reply: '' });
  await app.advance(theWait);
  app.model.answer({ needsOwner: false });
  await app.advance(theWait);

  expect(app.model.prompts[1]).toMatch(
    /cannot see or hear.*"unseen":"photo".*"unseen":"location pin"/s,
  );
  expect(app.model.prompts[1]).not.toContain('38.7123');
  expect((await entries())[1]).toMatchObject({
    question: 'Thanks',
    attachments: ['image', 'location'],
    silence: null,
    needsYou: true,
  });
});

test('self-harm that is spoken of gets crisis resources', async () => {
  transcribe.mockResolvedValue('I took all my pills.');
  const { replies } = await withVoiceNote();
  await app.advance(theWait);
  expect((await replies())[0].body).toContain('findahelpline.com');
});

test('a pause while it listens stops the reply', async () => {
  const { owner, silences } = await withVoiceNote();
  transcribe.mockImplementation(() => owner.setAgent({ state: 'paused' }).then(() => 'Hello?'));
  await app.advance(theWait);
  expect(await silences()).toEqual(['paused']);
  expect(app.model.requests).toEqual([]);
});

test('of a burst it hears five, and leaves the rest to the owner', async () => {
  const { speak, entries } = await withVoiceNote();
  await Promise.all(Array.from({ length: 6 }, speak));
  await app.advance(theWait);
  expect(transcribe).toHaveBeenCalledTimes(5);
  expect(await entries()).toMatchObject([
    { attachments: ['voice', 'heard_voice'], needsYou: true },
  ]);
});

test('POST /speech transcribes only a recording of your own', async () => {
  const { owner, visitor } = await newThread(app);
  const [recording, photo] = await Promise.all([uploadRecording(owner), uploadPhoto(owner)]);
  const hear = (person, { id }) => person.call('transcribe', { body: { uploadId: id } });

  expect(await hear(owner, recording)).toEqual({ text: 'When do you open?' });
  await expect(hear(visitor, recording)).rejects.toMatchObject({ status: 404 });
  await expect(hear(owner, photo)).rejects.toMatchObject({ code: 'upload_wrong_kind' });
  transcribe.mockRejectedValue(new Error('Down'));
  await expect(hear(owner, recording)).rejects.toMatchObject({ status: 502 });
});
