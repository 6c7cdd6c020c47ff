import { limits, storable } from '@meanwhile/contract';
import type { Setting } from './types';

const longestIn: Record<Setting['kind'], number> = {
  comment: limits.postLength,
  greeting: 500,
  chat: limits.messageLength,
};

const segmenters = (['sentence', 'word', 'grapheme'] as const).map(
  (granularity) => new Intl.Segmenter(undefined, { granularity }),
);

/** Cuts an overlong reply after a sentence, or failing that after a word or a whole character. */
export function fitMessage(text: string, setting?: Setting): string {
  const longest = setting ? longestIn[setting.kind] : limits.messageLength;
  if (text.length <= longest) return text;

  const last = longest - 1;
  const end = segmenters
    .map((segmenter) => segmenter.segment(text).containing(last)?.index ?? 0)
    .find((boundary) => boundary > last / 2);
  const kept = storable(text.slice(0, end ?? last)).trimEnd();
  return /\p{Sentence_Terminal}$/u.test(kept) ? kept : `${kept}…`;
}
