import { storable } from '@meanwhile/contract';
import { second, shifted } from '../../../adapters/clock';
import type { EmbeddingModel } from '../../../adapters/model/model';
import { perServer, type Context } from '../../../server/context';
import { abridge } from './queries';
import { quantise, toVectors, type Vectors } from './vectors';

// Hosts refuse an empty input, and by default one of over 512 tokens.
const longestInput = 480;
const patienceMs = 2 * second;
const restMs = 30 * second;

const outage = perServer(() => ({ until: new Date(0) }));

export function embedTexts(
  model: EmbeddingModel,
  texts: string[],
  signal: AbortSignal,
): Promise<number[][]> {
  const inputs = texts.map((text) => storable(abridge(text, longestInput)).trim() || '.');
  return model.embed(inputs, signal);
}

/** A vector for each query, or none while the model is missing, down or slow. */
export async function embedQueries(ctx: Context, queries: string[]): Promise<Vectors[]> {
  const model = ctx.models.embedding;
  if (!model || ctx.clock.now() < outage(ctx).until) return [];
  try {
    const embeddings = await embedTexts(model, queries, AbortSignal.timeout(patienceMs));
    return embeddings.map((embedding) => toVectors(quantise([embedding]), embedding.length));
  } catch (err) {
    ctx.log.warn({ err }, 'embeddings are unavailable: searching by words alone');
    outage(ctx).until = shifted(ctx.clock.now(), restMs);
    return [];
  }
}
