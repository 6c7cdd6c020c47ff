import { storable } from '@meanwhile/contract';

const longestTitle = 48;

/** Names a note after its first words. */
export function titleFrom(text: string): string {
  const [firstLine = ''] = text.trim().split('\n', 1);
  const words = firstLine.replace(/\s+/g, ' ').trim();
  if (words.length <= longestTitle) return words.replace(/(?<=[^.])[.:。]$/, '');

  const lastSpace = words.lastIndexOf(' ', longestTitle);
  const start = words.slice(0, lastSpace > longestTitle / 2 ? lastSpace : longestTitle);
  return `${storable(start).replace(/[.,;:]$/, '')}…`;
}
