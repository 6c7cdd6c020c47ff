import { z } from 'zod';
import { minute, second } from '../adapters/clock';
import type { SpeechModel } from '../adapters/model/model';
import { openAiSpeech } from '../adapters/model/openAiSpeech';
import { readSettings, webUrl, wholeNumber, type Environment } from './environment';
import { sideModelHost } from './sideModels';

export const speechSettings = z.object({
  SPEECH_NAME: z.string().optional(),
  SPEECH_URL: webUrl.optional(),
  SPEECH_KEY: z.string().optional(),
  SPEECH_TIMEOUT_MS: wholeNumber(second, 10 * minute).default(2 * minute),
});

export function speechFromEnvironment(env: Environment): SpeechModel | undefined {
  const { SPEECH_NAME, SPEECH_KEY, SPEECH_TIMEOUT_MS } = readSettings(speechSettings, env);
  if (!SPEECH_NAME) return undefined;
  const host = sideModelHost(env, 'SPEECH_URL', SPEECH_KEY);
  return openAiSpeech({ name: SPEECH_NAME, ...host, timeoutMs: SPEECH_TIMEOUT_MS });
}
