import type { SpeechModel } from '@meanwhile/backend/src/adapters/model/model';
import { dictationName } from '@meanwhile/backend/src/features/speech/service';

export const sampleTranscript =
  'Sample text: no speech model is set up, so your recording was not heard.';

/**
 * Hears nothing, and says so where the speaker will read and edit it. In a voice note it finds no
 * words, so a Digital Self leaves the note to its owner.
 */
export const standInSpeech: SpeechModel = {
  transcribe: async ({ name }) => (name.startsWith(dictationName) ? sampleTranscript : ''),
};
