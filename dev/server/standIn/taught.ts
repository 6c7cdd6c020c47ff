import { isDeepStrictEqual } from 'node:util';
import type { Situation } from './readPrompt';
import { readRemarks, type Remark } from './remarks';
import { simplify } from './words';

function gistOf({ terms, detail, days }: Remark): unknown[] {
  return [new Set(terms), detail, days];
}

/** The number of the note whose title is this very question, as Teach writes it. */
export function findTaughtNote(
  { notes, scene, asked }: Situation,
  remark: Remark,
): number | undefined {
  return notes.find(({ title, text }) => {
    if (text.startsWith(title.replace(/…$/, ''))) return false;
    const isVerbatim = simplify(title) === simplify(asked).replace(/\s+/g, ' ');
    const mayBeReworded = /[?？؟]/.test(title) && remark.terms.length > 0;
    return (
      isVerbatim ||
      (mayBeReworded &&
        readRemarks(title, scene).some((one) => isDeepStrictEqual(gistOf(one), gistOf(remark))))
    );
  })?.note;
}
