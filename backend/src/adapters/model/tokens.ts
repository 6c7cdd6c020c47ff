const twelfthsPerToken = 12;

const asciiTwelfths = Array.from({ length: 0x80 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (character === ' ') return 2;
  if (/[a-z]/.test(character)) return 4;
  return /[A-Z]/.test(character) ? 8 : 12;
});

function twelfthsOf(codeUnit: number): number {
  if (codeUnit < 0x800) return asciiTwelfths[codeUnit] ?? 15;
  const isSymbol = (codeUnit >= 0x2000 && codeUnit < 0x3000) || codeUnit >= 0xe000;
  return isSymbol ? 36 : 27;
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
