import { inBatches } from '../../../db/batches';
import { perServer, type Context } from '../../../server/context';
import { boundedCache, bytesOfArrays } from './cache';
import { splitIntoPassages } from './passages';
import { readPieces, readText, type Source } from './repository';
import { takeTurn } from './turns';
import { indexWords, type WordIndex } from './wordIndex';

export interface IndexedText {
  /** Searched as the start of every passage, since a title says what they are all about. */
  heading: string;
  passages: string[];
  words: WordIndex[];
}

const longestHeading = 60;
const passagesPerTurn = 512;
const bytesPerString = 48;
const shortTexts = { bytes: 20_000, perRead: 50 };

const shortTextReaderOf = perServer((ctx) =>
  inBatches(shortTexts.perRead, (sources: Source[]) => readPieces(ctx.db, sources)),
);

const cached = boundedCache<IndexedText>(256, ({ passages, words }) =>
  passages.reduce((sum, { length }) => sum + 2 * length + bytesPerString, bytesOfArrays(words)),
);

/** Undefined if the item has been reworded or deleted meanwhile. */
export function indexedText(ctx: Context, source: Source): Promise<IndexedText | undefined> {
  return cached(ctx, `${source.id} ${source.digest}`, async () => {
    const isShort = source.bytes <= shortTexts.bytes;
    const text = await (isShort ? shortTextReaderOf(ctx)(source) : readText(ctx.db, source));
    if (text === null) return undefined;

    const passages: string[] = [];
    for (const passage of splitIntoPassages(text)) {
      if (passages.push(passage) % passagesPerTurn === 0) await takeTurn();
    }
    const heading = source.isTitleFromText ? '' : `${source.title.slice(0, longestHeading)}\n`;
    return { heading, passages, words: await indexWords(heading, passages) };
  });
}
