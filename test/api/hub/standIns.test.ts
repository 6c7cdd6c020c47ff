import { randomUUID } from 'node:crypto';
import { standInModel } from '@meanwhile/dev/server/standInModel';
import { sampleTranscript, standInSpeech } from '@meanwhile/dev/server/standInSpeech';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { newChat } from './steps';
import { fixture, upload } from '../uploads/steps';

const app = useServer({ models: { chat: standInModel(), speech: standInSpeech } });

test('the stand-ins give dictation a sample, and leave a voice note unheard', async () => {
  const { visitor, chat, entries } = await newThread(app);
  const { id: uploadId } = await upload(visitor, fixture('voice.m4a'), 'voice.m4a');
  expect(await visitor.call('transcribe', { body: { uploadId } })).toEqual({
    text: sampleTranscript,
  });

  await visitor.emit('message:send', {
    clientId: randomUUID(),
    conversationId: chat.id,
    kind: 'voice',
    uploadId,
  });
  await app.advance(theWait);
  expect(await entries()).toMatchObject([
    { attachments: ['voice'], needsYou: true, reply: expect.stringContaining('can’t hear') },
  ]);
});

test('the stand-in model answers from a file sent in Agent Chat', async () => {
  const { visitor, ask } = await newChat(app);
  const file = await upload(visitor, 'The workshop costs £40.', 'plan.txt');
  expect((await ask({ body: '', uploadId: file.id })).reply.body).toContain('plan.txt');
  expect((await ask({ body: 'How much does the workshop cost?' })).reply.body).toContain('£40');
});
