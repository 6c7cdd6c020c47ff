const unspacedLetter = ['Han', 'Hira', 'Kana', 'Hang', 'Thai', 'Laoo', 'Khmr', 'Mymr']
  .map((script) => `\\p{sc=${script}}`)
  .join('')
  .concat('ー');
const unspacedRuns = new RegExp(`[${unspacedLetter}]+`, 'gu');
const words = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*|\p{Extended_Pictographic}/gu;
// Accents, Hebrew and Arabic vowel signs, and the Arabic stretch: people type with and without them.
const optionalMarks = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640/g;

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });
const gramLength = { spaced: 4, unspaced: 2 };

// As many as V8 holds without allocating.
export const termBits = 30;

/** FNV-1a. */
function hash(text: string, start: number, end: number): number {
  let value = 0x811c9dc5;
  for (let at = start; at < end; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return (value ^ (value >>> termBits)) & ((1 << termBits) - 1);
}

/**
 * Hashes of each word and of its runs of letters. Shared runs match "mug" to "mugs", a compound to
 * its parts and a typo to its word, without knowing the language.
 */
export function termsOf(text: string): number[] {
  const terms: number[] = [];
  function addWord(word: string): void {
    terms.push(hash(`=${word}`, 0, word.length + 1));
  }
  function addGrams(letters: string, length: number): void {
    for (let at = 0; at + length <= letters.length; at++)
      terms.push(hash(letters, at, at + length));
  }

  const folded = text.normalize('NFKD').toLowerCase().replace(optionalMarks, '').normalize();
  // The segmenter is slow, so it sees only the scripts whose words need a dictionary to be found.
  for (const run of folded.match(unspacedRuns) ?? []) {
    for (const { segment } of segmenter.segment(run)) addWord(segment);
    addGrams(run, gramLength.unspaced);
  }
  for (const word of folded.replace(unspacedRuns, ' ').match(words) ?? []) {
    addWord(word);
    addGrams(` ${word} `, gramLength.spaced);
  }
  return terms;
}
