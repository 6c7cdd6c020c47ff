import { limits, type Page } from '@meanwhile/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { place, type Place } from '../posts/place';
import type { StoredPost } from '../posts/present';
import { findCandidates, roundSize, type Ranking } from './candidateRepository';
import { findQueued } from './listRepository';
import { rank, type Candidate } from './ranking';

/** The cursor carries the ranking itself, so that nothing that happens later can reorder it. */
const progress = z.object({
  /** Positions of the posts that are ranked and not yet shown. */
  queue: z.array(z.int()),
  /** Those that were ranked ahead of their round. */
  picked: z.array(z.int()),
  /** Where the next round starts, or null after the last. */
  before: place.nullable(),
});
type Progress = z.infer<typeof progress>;

const positionOf = (candidate: Candidate): number => candidate.place[1];

async function rankRound(
  ctx: Context,
  ranking: Ranking,
  { queue, picked }: Omit<Progress, 'before'>,
  before?: Place,
): Promise<Progress> {
  const candidates = await findCandidates(ctx.db, ranking, ctx.clock.now(), before);
  const unranked = candidates.filter((candidate) => !picked.includes(positionOf(candidate)));
  return {
    queue: [...queue, ...rank(unranked, ctx.clock.now()).map(positionOf)],
    picked: [...picked, ...candidates.filter(({ isPick }) => isPick).map(positionOf)],
    before: candidates.filter(({ isPick }) => !isPick)[roundSize - 1]?.place ?? null,
  };
}

export async function pageForYou(
  ctx: Context,
  ranking: Ranking,
  cursor?: string,
): Promise<Page<{ post: StoredPost }>> {
  let ranked =
    readCursor(progress, cursor) ?? (await rankRound(ctx, ranking, { queue: [], picked: [] }));
  for (;;) {
    // A full queue falls short only if its posts were deleted or hidden since they were ranked.
    if (ranked.queue.length > limits.pageSize || !ranked.before) {
      const rows = await findQueued(ctx.db, ranking, ctx.clock.now(), ranked.queue);
      if (rows.length > limits.pageSize || !ranked.before) {
        return toPage(rows, limits.pageSize, ({ turn }) => ({
          ...ranked,
          queue: ranked.queue.slice(turn),
        }));
      }
    }
    ranked = await rankRound(ctx, ranking, ranked, ranked.before);
  }
}
