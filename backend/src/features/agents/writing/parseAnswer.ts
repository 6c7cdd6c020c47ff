import { z } from 'zod';
import { findJson, proseOf } from '../../../adapters/model/output';

interface Answer {
  /** Empty only if the model chose to say nothing. */
  reply: string;
  noteNumbers: number[];
  needsOwner: boolean;
}

const looseAnswer = z.object({
  reply: z.string().nullable(),
  notes: z.array(z.unknown()).optional().catch(undefined),
  needsOwner: z.boolean().catch(true),
  selfHarm: z.boolean().catch(false),
});

const answerKeys = /\{\s*reply\b|["'](?:reply|notes)\\?["']\s*:|needs_?owner/i;

export function flagsSelfHarm(output: string): boolean {
  return findJson(looseAnswer, output)?.selfHarm ?? false;
}

/** Whatever strays from the format asked for goes to the owner as well. */
export function parseAnswer(output: string): Answer {
  const json = findJson(looseAnswer, output);
  if (!json) return { reply: proseOf(output, answerKeys), noteNumbers: [], needsOwner: true };

  const noteNumbers = (json.notes ?? []).filter((number) => typeof number === 'number');
  return {
    reply: json.reply?.trim() ? proseOf(json.reply, answerKeys) : '',
    noteNumbers,
    needsOwner: json.needsOwner || noteNumbers.length !== json.notes?.length,
  };
}
