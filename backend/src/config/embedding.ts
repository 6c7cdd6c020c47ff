import { z } from 'zod';
import { minute } from '../adapters/clock';
import type { EmbeddingModel } from '../adapters/model/model';
import { openAiEmbedding } from '../adapters/model/openAiEmbedding';
import { readSettings, webUrl, type Environment } from './environment';
import { sideModelHost } from './sideModels';

export const embeddingSettings = z.object({
  EMBEDDING_NAME: z.string().optional(),
  EMBEDDING_URL: webUrl.optional(),
  EMBEDDING_KEY: z.string().optional(),
});

export function embeddingFromEnvironment(env: Environment): EmbeddingModel | undefined {
  const { EMBEDDING_NAME, EMBEDDING_KEY } = readSettings(embeddingSettings, env);
  if (!EMBEDDING_NAME) return undefined;
  const host = sideModelHost(env, 'EMBEDDING_URL', EMBEDDING_KEY);
  return openAiEmbedding({ name: EMBEDDING_NAME, ...host, timeoutMs: minute });
}
