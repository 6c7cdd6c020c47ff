import path from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';
import { Refusal, storable } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { checkAttachment } from '../messages/attachments';
import { findOwnUploads, type StoredMedia } from '../uploads/service';

// A recording is held in memory while it is sent, and model servers take no more than this.
const largestRecordingBytes = 25 * 1024 * 1024;
// More than anyone says in five minutes.
const longestTranscript = 8000;
// Whisper names what is not speech: [BLANK_AUDIO], (music), *laughs*.
const sounds = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|♪/g;

/** What a recording is called when its words go back to the speaker, to check before sending. */
export const dictationName = 'dictation';

function spokenWords(transcript: string): string {
  const text = storable(transcript.slice(0, longestTranscript));
  const words = text.replace(sounds, ' ').replace(/\s+/g, ' ').trim();
  return /[\p{L}\p{N}]/u.test(words) ? words : '';
}

/**
 * The words in a recording: empty if it holds none, undefined if it could not be listened to.
 * Never call it inside a transaction.
 */
export async function hear(
  { models, storage, log }: Context,
  { key, bytes }: StoredMedia,
  { signal, name = 'speech' }: { signal?: AbortSignal; name?: string },
): Promise<string | undefined> {
  if (!models.speech || bytes > largestRecordingBytes) return undefined;
  try {
    const sound = new Uint8Array(await arrayBuffer(await storage.read(key)));
    const recording = new File([sound], `${name}${path.extname(key)}`);
    return spokenWords(await models.speech.transcribe(recording, signal));
  } catch (err) {
    signal?.throwIfAborted();
    log.warn({ err }, 'the model gave no transcript');
    return undefined;
  }
}

export async function transcribeUpload(
  ctx: Context,
  ownerId: string,
  uploadId: string,
): Promise<{ text: string }> {
  const [upload] = await findOwnUploads(ctx.db, [{ ownerId, uploadId }]);
  const recording = checkAttachment('voice', upload);
  if (recording instanceof Refusal) throw recording;

  const text = await hear(ctx, recording, { name: dictationName });
  if (text === undefined) throw new Refusal('speech_unavailable');
  return { text };
}
