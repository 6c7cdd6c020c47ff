import { z } from 'zod';
import type { EmbeddingModel } from './model';
import { ModelFailure } from './modelFailure';
import { openAiHost, type HostSettings } from './openAiHost';

const embeddings = z.object({
  data: z.array(z.object({ index: z.int().default(0), embedding: z.array(z.number()).min(1) })),
});

function vectorsOf(answer: unknown, count: number): number[][] {
  const entries = embeddings.safeParse(answer).data?.data ?? [];
  const vectors = entries.sort((a, b) => a.index - b.index).map((entry) => entry.embedding);
  if (vectors.length !== count || vectors.some(({ length }) => length !== vectors[0]?.length)) {
    throw new ModelFailure('The model server did not send one embedding for each text.');
  }
  return vectors;
}

export function openAiEmbedding({
  name,
  ...host
}: HostSettings & { name: string }): EmbeddingModel {
  const callHost = openAiHost(host);
  return {
    name,
    async embed(texts, cancelled) {
      // Left to itself the client asks for base64, and garbles the answer of a host that sends numbers.
      const body = { model: name, input: texts, encoding_format: 'float' as const };
      const answer = await callHost(
        (client, signal) => client.embeddings.create(body, { signal }),
        cancelled,
      );
      return vectorsOf(answer, texts.length);
    },
  };
}
