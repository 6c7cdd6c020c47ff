/** The same tint for the same name, every time. */
export function tintFor(name: string, tints: string[]): string | undefined {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return tints[sum % tints.length];
}
