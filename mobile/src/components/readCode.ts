/** The code that an edit leaves. A whole code pasted after earlier digits replaces them. */
export function readCode(text: string, previous: string, length: number): string {
  const digits = text.replace(/\D/g, '');
  const added = digits.startsWith(previous) ? digits.slice(previous.length) : '';
  return (added.length >= length ? added : digits).slice(0, length);
}
