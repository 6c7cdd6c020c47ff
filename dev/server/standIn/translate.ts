import type { TranslationLine } from '@meanwhile/backend/src/features/translation/prompt';
import { glossary, glossaryLanguages } from './glossary';

interface Attempt {
  text: string;
  known: number;
  unknown: number;
}

const longestPhrase = 5;
const word = /(\p{L}[\p{L}'’-]*)/u;

function keyOf(phrase: string): string {
  return phrase
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
}

const dictionaries = glossaryLanguages.map(
  (_, column) =>
    new Map(glossary.map((entry) => [keyOf(entry[column] ?? ''), entry] as const).reverse()),
);

/** Replaces the longest known phrase at each word in turn. */
function lookUp(text: string, dictionary: Map<string, string[]>, column: number): Attempt {
  // Words are at the odd places, and what lies between them at the even ones.
  const pieces = text.split(word);
  const attempt = { text: pieces[0] ?? '', known: 0, unknown: 0 };
  for (let at = 1; at < pieces.length;) {
    const phraseOf = (words: number): string => pieces.slice(at, at + words * 2 - 1).join('');
    let words = Math.min(longestPhrase, (pieces.length - at) / 2);
    while (words > 1 && !dictionary.has(keyOf(phraseOf(words)))) words--;

    const found = dictionary.get(keyOf(phraseOf(words)))?.[column];
    attempt[found ? 'known' : 'unknown'] += words;
    attempt.text += found ?? phraseOf(words);
    at += words * 2;
    attempt.text += pieces[at - 1];
  }
  return attempt;
}

function tidy(text: string): string {
  return text
    .replace(/[¡¿]/g, '')
    .replace(/(?<=^|[.!?]\s)\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** Translates from a glossary, and says so wherever that falls short. */
export function translateByGlossary({ text, language, languageName }: TranslationLine): string {
  const column = glossaryLanguages.indexOf(language.toLowerCase().replace(/-.*/, ''));
  const attempts = dictionaries.map((dictionary) => lookUp(text, dictionary, column));
  const best = attempts.reduce((one, other) => (other.known > one.known ? other : one));

  if (column < 0 || best.known === 0)
    return `(The stand-in can’t put this into ${languageName}.) ${text}`;
  if (attempts[column]?.known === best.known) {
    return best.unknown === 0
      ? text
      : `(The stand-in takes this for ${languageName} already.) ${text}`;
  }
  if (best.unknown === 0) return tidy(best.text);
  return `(The stand-in knows only some of these words.) ${tidy(best.text)}`;
}
