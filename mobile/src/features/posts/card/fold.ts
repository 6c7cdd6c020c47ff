const SHOWN = { characters: 240, lines: 6 };
/** Folding away less than this saves no room. */
const SLACK = 60;

/** The opening of a long text, or null for one that is short enough to show whole. */
export function fold(text: string): string | null {
  const lines = text.split('\n');
  if (lines.length <= SHOWN.lines + 1 && text.length <= SHOWN.characters + SLACK) return null;
  const letters = Array.from(lines.slice(0, SHOWN.lines).join('\n'));
  const opening = letters.slice(0, SHOWN.characters).join('');
  if (opening === text) return null;
  const wholeWords =
    letters.length > SHOWN.characters ? opening.replace(/\s\S{0,24}$/, '') : opening;
  return `${wholeWords.trimEnd()}…`;
}
