import type { Context } from '../../../server/context';
import { best, interleave } from './best';
import { wordScorer } from './byWords';
import { fuse, type PlacedVectors } from './fusion';
import { indexedText, type IndexedText } from './indexedText';
import type { Source } from './repository';
import { storedVectors } from './storedVectors';
import { takeTurn } from './turns';
import type { Vectors } from './vectors';

export interface OpenItem extends IndexedText {
  source: Source;
  /** The position of its first passage among all that are searched. */
  first: number;
}

export interface Hit {
  item: OpenItem;
  text: string;
}

const mostHits = 200;

/** One after another, so that a cold start takes one database connection. */
export async function openItems(ctx: Context, sources: Source[]): Promise<OpenItem[]> {
  const items: OpenItem[] = [];
  let first = 0;
  for (const source of sources) {
    const text = await indexedText(ctx, source);
    if (!text) continue;
    items.push({ ...text, source, first });
    first += text.passages.length;
  }
  return items;
}

async function vectorsOf(
  ctx: Context,
  items: OpenItem[],
  dimensions: number,
): Promise<PlacedVectors[]> {
  const runs: PlacedVectors[] = [];
  for (const item of items) {
    let { first } = item;
    for (const vectors of await storedVectors(ctx, item.source, dimensions)) {
      runs.push({ first, vectors });
      first += vectors.count;
    }
  }
  return runs;
}

/** The queries take turns to name their best passages. Without `meanings`, they go by words alone. */
export async function search(
  ctx: Context,
  items: OpenItem[],
  queries: string[],
  meanings: Vectors[] = [],
): Promise<Hit[]> {
  const runs = meanings[0] ? await vectorsOf(ctx, items, meanings[0].values.length) : [];
  const scoreWords = wordScorer(items.flatMap((item) => item.words));

  const rankings: number[][] = [];
  for (const [number, query] of queries.entries()) {
    await takeTurn();
    const scores = scoreWords(query);
    const meaning = meanings[number];
    rankings.push(
      meaning && runs.length > 0 ? fuse(scores, meaning, runs) : best(scores, mostHits),
    );
  }

  return interleave(rankings)
    .slice(0, mostHits)
    .flatMap((position) => {
      const item = items.findLast(({ first }) => first <= position);
      const text = item?.passages[position - item.first]?.trim();
      return item && text ? { item, text } : [];
    });
}
