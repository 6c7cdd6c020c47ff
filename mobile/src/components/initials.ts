const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The first letters of a name's first and last words. Emoji and punctuation are passed over. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => LETTER_OR_DIGIT.exec(word)?.[0] ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
