import { storable } from '@meanwhile/contract';
import { z } from 'zod';
import { ModelFailure } from '../../../adapters/model/modelFailure';
import { withoutReasoning } from './reasoning';

export interface Answer {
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
type LooseAnswer = z.infer<typeof looseAnswer>;

const endOfTurn = /(?:<\|(?:im_end|eot_id|end|endoftext|return)\|>|<end_of_turn>|<\/s>)$/;
const fenced = /^```\w*\n(.*)```$/s;

const notProse = [
  /^(?:\{|\[\s*(?:["{[\]]|\d+\s*,|$)|```|(?:null|undefined|true|false)$)/,
  /\{\s*(?:["']\w*["']?\s*(?::|$)|reply\b|$)|["'](?:reply|notes)\\?["']\s*:|needs_?owner/i,
  /<[|｜]|<(?:start|end)_of_turn>|\[\/?INST\]|<\/?think/,
  /^\W{0,4}(?:thinking(?: process)?|thought(?: process)?|reasoning|analysis)\**:/i,
  /^(?:\w+, (?:so )?)?the user (?:is asking|asks|asked|wants|says|said)\b/i,
];

function readJson(text: string): LooseAnswer | undefined {
  try {
    return looseAnswer.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Finds the object even in a code fence, or with words around it. */
function findJson(output: string): LooseAnswer | undefined {
  const spoken = withoutReasoning(output);
  return (
    readJson(output) ?? readJson(spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1))
  );
}

function proseOf(text: string): string {
  const prose = withoutReasoning(storable(text))
    .replace(endOfTurn, '')
    .replace(fenced, '$1')
    .trim();
  if (!/[^\s\p{C}"'`]/u.test(prose)) throw new ModelFailure('The model’s reply was empty.');
  if (notProse.some((pattern) => pattern.test(prose))) {
    throw new ModelFailure('The model sent broken JSON, markup or reasoning in place of a reply.');
  }
  return prose;
}

export function flagsSelfHarm(output: string): boolean {
  return findJson(output)?.selfHarm ?? false;
}

/** Whatever strays from the format asked for goes to the owner as well. */
export function parseAnswer(output: string): Answer {
  const json = findJson(output);
  if (!json) return { reply: proseOf(output), noteNumbers: [], needsOwner: true };

  const noteNumbers = (json.notes ?? []).filter((number) => typeof number === 'number');
  return {
    reply: json.reply?.trim() ? proseOf(json.reply) : '',
    noteNumbers,
    needsOwner: json.needsOwner || noteNumbers.length !== json.notes?.length,
  };
}
