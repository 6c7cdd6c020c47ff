import type { Passage } from './repository';

// Up to 400 characters: to the end of a line or sentence, failing that of a word, or else anywhere.
const passagePattern = /.{1,400}(?:$|\n|[.!?؟।]\s|[。！？])|.{1,400}\s|.{1,400}/gsu;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const searchedLength = 1000;
const mostTerms = 48;
// Matching by a word's beginning finds most of its other forms, in any language.
const termLength = 5;

function termsOf(text: string): string[] {
  const words = [...wordSegmenter.segment(text.slice(-searchedLength).toLowerCase())]
    .filter((word) => word.isWordLike)
    .map((word) => word.segment.replace(/(?<=...)s$/, '').slice(0, termLength));
  return [...new Set(words)].slice(-mostTerms);
}

export function splitIntoPassages(item: Passage): Passage[] {
  return (item.text.match(passagePattern) ?? [])
    .map((text) => ({ ...item, text: text.trim() }))
    .filter((passage) => passage.text);
}

/** Puts first the passages that share the rarest words with the question. Ties keep their order. */
export function rankPassages(passages: Passage[], question: string): Passage[] {
  const entries = passages.map((passage) => ({
    passage,
    searched: `${passage.title} ${passage.text}`.toLowerCase(),
    score: 0,
  }));
  for (const term of termsOf(question)) {
    const holders = entries.filter((entry) => entry.searched.includes(term));
    const rarity = Math.log(entries.length / holders.length);
    for (const holder of holders) holder.score += rarity;
  }
  return entries.sort((one, other) => other.score - one.score).map((entry) => entry.passage);
}
