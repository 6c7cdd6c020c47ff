import { limits, storable } from '@meanwhile/contract';

const segmenters = (['sentence', 'word', 'grapheme'] as const).map(
  (granularity) => new Intl.Segmenter(undefined, { granularity }),
);

/** Cuts an overlong reply after a sentence, or failing that after a word or a whole character. */
export function fitMessage(text: string): string {
  if (text.length <= limits.messageLength) return text;

  const last = limits.messageLength - 1;
  const end = segmenters
    .map((segmenter) => segmenter.segment(text).containing(last)?.index ?? 0)
    .find((boundary) => boundary > last / 2);
  const kept = storable(text.slice(0, end ?? last)).trimEnd();
  return /\p{Sentence_Terminal}$/u.test(kept) ? kept : `${kept}…`;
}
