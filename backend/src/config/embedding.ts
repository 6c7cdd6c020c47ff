import { z } from 'zod';
import { minute } from '../adapters/clock';
import type { EmbeddingModel } from '../adapters/model/model';
import { openAiEmbedding } from '../adapters/model/openAiEmbedding';
import { readSettings, webUrl, type Environment } from './environment';

export const embeddingSettings = z.object({
  EMBEDDING_NAME: z.string().optional(),
  EMBEDDING_URL: webUrl.optional(),
  EMBEDDING_KEY: z.string().optional(),
});

const withChatHost = embeddingSettings.extend({
  MODEL_URL: webUrl.optional(),
  MODEL_KEY: z.string().optional(),
});
const ownHost = z.object({ EMBEDDING_URL: webUrl });

export function embeddingFromEnvironment(env: Environment): EmbeddingModel | undefined {
  const { EMBEDDING_NAME, EMBEDDING_URL, EMBEDDING_KEY, MODEL_URL, MODEL_KEY } = readSettings(
    withChatHost,
    env,
  );
  if (!EMBEDDING_NAME) return undefined;

  const url = EMBEDDING_URL ?? MODEL_URL ?? readSettings(ownHost, env).EMBEDDING_URL;
  // The chat server's key goes to no other server.
  const key = EMBEDDING_KEY ?? (url === MODEL_URL ? MODEL_KEY : undefined);
  return openAiEmbedding({ name: EMBEDDING_NAME, url, key, timeoutMs: minute });
}
