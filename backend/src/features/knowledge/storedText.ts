import { estimateTokens } from '../../adapters/model/tokens';
import type { Queries } from '../../db/database';
import { foldForSearch, type StoredText } from './repository';

const sliceLength = 200_000;

/** Works a slice at a time, so that a long file holds up nobody else's request. */
export async function toStoredText(db: Queries, text: string): Promise<StoredText> {
  const stored = { text, searchText: '', tokens: 0 };
  for (let start = 0, end = 0; start < text.length; start = end) {
    const splitsPair = (text.codePointAt(start + sliceLength - 1) ?? 0) > 0xffff;
    end = start + sliceLength + Number(splitsPair);
    const slice = text.slice(start, end);
    stored.tokens += estimateTokens(slice);
    stored.searchText += await foldForSearch(db, slice);
  }
  return stored;
}
