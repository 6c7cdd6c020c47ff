// PostgreSQL can store neither NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/gu;

export function storable(text: string): string {
  return text.replace(unstorable, '');
}
