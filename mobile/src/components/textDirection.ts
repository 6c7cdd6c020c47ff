const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_SCRIPTS = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in Unicode's bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPTS.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}
