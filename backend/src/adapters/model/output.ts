import { storable } from '@meanwhile/contract';
import type { z } from 'zod';
import { ModelFailure } from './modelFailure';
import { withoutReasoning } from './reasoning';

const endOfTurn = /(?:<\|(?:im_end|eot_id|end|endoftext|return)\|>|<end_of_turn>|<\/s>)$/;
const fenced = /^```\w*\n(.*)```$/s;

const notProse = [
  /^(?:\{|\[\s*(?:["{[\]]|\d+\s*,|$)|```|(?:null|undefined|true|false)$)/,
  /\{\s*(?:["']\w*["']?\s*(?::|$)|$)/,
  /<[|｜]|<(?:start|end)_of_turn>|\[\/?INST\]|<\/?think/,
  /^\W{0,4}(?:thinking(?: process)?|thought(?: process)?|reasoning|analysis)\**:/i,
  /^(?:\w+, (?:so )?)?the user (?:is asking|asks|asked|wants|says|said)\b/i,
];

function readJson<Answer>(schema: z.ZodType<Answer>, text: string): Answer | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Finds the object even in a code fence, or with words around it. */
export function findJson<Answer>(schema: z.ZodType<Answer>, output: string): Answer | undefined {
  const spoken = withoutReasoning(output);
  const braced = spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1);
  return readJson(schema, output) ?? readJson(schema, braced);
}

/** Words fit for a person to read, or a failure. `ownKeys` finds scraps of the JSON asked for. */
export function proseOf(text: string, ownKeys: RegExp): string {
  const prose = withoutReasoning(storable(text))
    .replace(endOfTurn, '')
    .replace(fenced, '$1')
    .trim();
  if (!/[^\s\p{C}"'`]/u.test(prose)) throw new ModelFailure('The model’s reply was empty.');
  if ([...notProse, ownKeys].some((pattern) => pattern.test(prose))) {
    throw new ModelFailure('The model sent broken JSON, markup or reasoning in place of a reply.');
  }
  return prose;
}

/** Whether a person's own text holds what would be a fault in a model's. */
export function looksLikeMarkup(text: string): boolean {
  return withoutReasoning(text) !== text || notProse.some((pattern) => pattern.test(text));
}
