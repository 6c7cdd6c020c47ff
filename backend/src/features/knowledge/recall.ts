import { inBatches } from '../../db/batches';
import { perServer, type Context } from '../../server/context';
import { embedQueries } from './retrieval/embed';
import { embedWhatIsMissing } from './retrieval/embeddingJob';
import { queriesFor } from './retrieval/queries';
import { listHearable, type Listener } from './retrieval/repository';
import { openItems, search, type Hit, type OpenItem } from './retrieval/search';

/** An item's text, or a part of it. */
export interface Passage {
  knowledgeId: string;
  title: string;
  text: string;
}

interface Inquiry extends Listener {
  /** The messages to answer, each on a line of its own. */
  question: string;
  /** What was said before them, oldest first. */
  thread: string[];
  /** Whether a prompt has room for all of these. */
  fits(passages: Passage[]): boolean;
}

const listsPerRead = 50;

const listerOf = perServer((ctx) =>
  inBatches(listsPerRead, (listeners: Listener[]) =>
    listHearable(ctx.db, listeners, ctx.models.embedding?.name),
  ),
);

function toPassage({ item: { source }, text }: Hit): Passage {
  return { knowledgeId: source.id, title: source.title, text };
}

function whole(item: OpenItem): Passage {
  return toPassage({ item, text: item.passages.join('') });
}

/** What this person may hear, most relevant first: whole items if all fit, or else their passages. */
export async function recall(ctx: Context, inquiry: Inquiry): Promise<Passage[]> {
  // Never cached. The caches are reached only through this list, so they need no invalidation.
  const sources = await listerOf(ctx)(inquiry);
  await embedWhatIsMissing(ctx, sources);
  const items = await openItems(ctx, sources);
  const queries = queriesFor(inquiry.question, inquiry.thread);

  const tokens = sources.reduce((sum, source) => sum + source.tokens, 0);
  if (tokens <= ctx.models.chat.contextTokens && inquiry.fits(items.map(whole))) {
    const hits = await search(ctx, items, queries);
    return [...new Set([...hits.map((hit) => hit.item), ...items])].map(whole);
  }

  const hasVectors = sources.some((source) => source.embeddedPassages > 0);
  const meanings = hasVectors ? await embedQueries(ctx, queries) : [];
  return (await search(ctx, items, queries, meanings)).map(toPassage);
}
