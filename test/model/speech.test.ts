import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { readEnvironment } from '@meanwhile/backend/src/config/environment';
import { speechFromEnvironment } from '@meanwhile/backend/src/config/speech';
import { withScratchFile } from '@meanwhile/backend/src/features/uploads/scratchFile';
import { expect, test } from 'vitest';
import { sendContent } from '../api/messages/steps';
import { upload } from '../api/uploads/steps';
import { ScriptedModel } from '../support/scriptedModel';
import { useServer } from '../support/server';
import { newThread } from '../support/thread';

const speech = speechFromEnvironment(readEnvironment());
const app = useServer({ models: { chat: new ScriptedModel(), speech } });

function record(person, words, voice, extension) {
  return withScratchFile(async (file) => {
    execFileSync('espeak-ng', ['-v', voice, '-s', '140', '-w', file, words]);
    execFileSync('ffmpeg', ['-loglevel', 'error', '-i', file, `${file}.${extension}`]);
    return upload(person, await readFile(`${file}.${extension}`), `note.${extension}`);
  });
}

test.runIf(speech).each(['m4a', 'webm'])(
  'a Digital Self hears a voice note in %s',
  async (extension) => {
    const { visitor, chat, replyNow, entries } = await newThread(app);
    const { id } = await record(visitor, 'What time do you open on Saturday?', 'en-us', extension);
    await sendContent(visitor, chat, { kind: 'voice', uploadId: id });
    await replyNow();

    await expect.poll(entries, { timeout: 150_000, interval: 500 }).toHaveLength(1);
    expect(await entries()).toMatchObject([
      {
        question: expect.stringMatching(/open on Saturday/i),
        attachments: ['heard_voice'],
        needsYou: false,
      },
    ]);
  },
);

test.runIf(speech)('speech is written down in its own language', async () => {
  const person = await app.signUp();
  const { id } = await record(
    person,
    'Hola, buenos días. Muchas gracias por la clase de esta mañana.',
    'es',
    'm4a',
  );
  const { text } = await person.call('transcribe', { body: { uploadId: id } });
  expect(text).toMatch(/gracias/i);
});
