import { storable } from '@meanwhile/contract';
import { z } from 'zod';
import type { ChatModel } from '../../adapters/model/model';
import { ModelFailure } from '../../adapters/model/modelFailure';
import { findJson, looksLikeMarkup, proseOf } from '../../adapters/model/output';
import { rules, splitToFit, translationPrompt } from './prompt';

const answer = z.object({ translation: z.string().overwrite(storable).trim().min(1) });
const ownKeys = /["'](?:translation|languageName)\\?["']\s*:/;

/** A Chinese character can become two English words. Far more than that is no translation. */
function longestTranslation(original: string): number {
  return original.length * 8 + 200;
}

function checkTranslation(output: string, original: string): string {
  const quoted = findJson(answer, output)?.translation;
  // A message about JSON or markup keeps them in translation.
  const text = quoted && looksLikeMarkup(original) ? quoted : proseOf(quoted ?? output, ownKeys);
  if (rules.some((rule) => text.includes(rule) && !original.includes(rule))) {
    throw new ModelFailure('The model echoed its prompt.');
  }
  if (text.length > longestTranslation(original)) {
    throw new ModelFailure('The model wrote far more than it was given to translate.');
  }
  return text;
}

async function translatePart(model: ChatModel, part: string, language: string): Promise<string> {
  if (!/\p{L}/u.test(part)) return part;
  const words = part.trim();
  const output = await model.complete(translationPrompt(words, language, model.contextTokens));
  return part.replace(words, () => checkTranslation(output, words));
}

/** Rejects if the model fails or its output is unusable. Never call it inside a transaction. */
export async function translate(model: ChatModel, text: string, language: string): Promise<string> {
  let translated = '';
  for (const part of splitToFit(text, model.contextTokens)) {
    // Chinese and Japanese sentences end without the space that their translations need.
    translated = translated.replace(/\S$/u, '$& ') + (await translatePart(model, part, language));
  }
  return translated;
}
