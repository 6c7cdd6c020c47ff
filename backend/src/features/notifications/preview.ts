const beyondPreview = /(?<=^.{160}).+/su;

/** The start of a text, on one line. */
export function previewOf(text: string): string {
  return text.replace(/\s+/g, ' ').replace(beyondPreview, '…');
}
