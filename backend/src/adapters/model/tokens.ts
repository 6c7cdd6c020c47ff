const twelfthsPerToken = 12;

const asciiTwelfths = Array.from({ length: 0x80 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (character === ' ') return 2;
  if (/[a-z]/.test(character)) return 4;
  return /[A-Z]/.test(character) ? 8 : 12;
});

const blocks = [
  { below: 0x370, twelfths: 24 }, // Accented Latin
  { below: 0x530, twelfths: 15 }, // Greek, Cyrillic
  { below: 0x800, twelfths: 18 }, // Hebrew, Arabic
  { below: 0x1e00, twelfths: 27 }, // Indic scripts, Thai
  { below: 0x3000, twelfths: 36 }, // Vietnamese, symbols
  { below: 0xac00, twelfths: 27 }, // Chinese, Japanese
  { below: 0xd800, twelfths: 36 }, // Korean
  { below: 0xe000, twelfths: 27 }, // Half of an emoji
];

function twelfthsOf(codeUnit: number): number {
  return asciiTwelfths[codeUnit] ?? blocks.find(({ below }) => codeUnit < below)?.twelfths ?? 36;
}

/**
 * Errs on the high side, since each model has its own tokenizer: a token for three English letters
 * or one digit, over one for an Arabic or Cyrillic letter, over two for a Chinese character, and
 * one for each byte of a symbol or an emoji.
 */
export function estimateTokens(text: string): number {
  let twelfths = 0;
  for (let index = 0; index < text.length; index++) twelfths += twelfthsOf(text.charCodeAt(index));
  return Math.ceil(twelfths / twelfthsPerToken);
}
