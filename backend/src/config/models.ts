import { z } from 'zod';
import { minute, second } from '../adapters/clock';
import type { Models } from '../adapters/model/model';
import { openAiChat } from '../adapters/model/openAiChat';
import { embeddingFromEnvironment, embeddingSettings } from './embedding';
import { readSettings, webUrl, wholeNumber, type Environment } from './environment';
import { speechFromEnvironment, speechSettings } from './speech';

export const modelSettings = z.object({
  MODEL_URL: webUrl,
  MODEL_NAME: z.string('the name of a chat model at MODEL_URL'),
  MODEL_KEY: z.string().optional(),
  MODEL_CONTEXT_TOKENS: wholeNumber(2048, 10_000_000).default(8192),
  MODEL_TIMEOUT_MS: wholeNumber(second, 10 * minute).default(minute),
  ...embeddingSettings.shape,
  ...speechSettings.shape,
});

export function modelsFromEnvironment(env: Environment): Models {
  const settings = readSettings(modelSettings, env);
  return {
    chat: openAiChat({
      url: settings.MODEL_URL,
      name: settings.MODEL_NAME,
      key: settings.MODEL_KEY,
      contextTokens: settings.MODEL_CONTEXT_TOKENS,
      timeoutMs: settings.MODEL_TIMEOUT_MS,
    }),
    embedding: embeddingFromEnvironment(env),
    speech: speechFromEnvironment(env),
  };
}
