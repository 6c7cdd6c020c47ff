import type { Context } from '../../../server/context';
import { boundedCache, bytesOfArrays } from './cache';
import { indexKnowledge } from './embeddingJob';
import { deleteVectors, readVectors, type Source } from './repository';
import { takeTurn } from './turns';
import { toVectors, type Vectors } from './vectors';

const cached = boundedCache<Vectors[]>(128, bytesOfArrays);

function embedAfresh(ctx: Context, itemId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await deleteVectors(tx, itemId);
    await indexKnowledge(ctx, tx, itemId);
  });
}

/** The vectors of an item's passages from the first on, as far as they are embedded. */
export async function storedVectors(
  ctx: Context,
  source: Source,
  dimensions: number,
): Promise<Vectors[]> {
  const model = ctx.models.embedding?.name;
  if (!model || source.embeddedPassages === 0) return [];

  const key = `${source.id} ${source.digest} ${source.embeddedPassages} ${dimensions} ${model}`;
  const stored = await cached(ctx, key, async () => {
    const pages: Vectors[] = [];
    for (let read = 0; read < source.embeddedPassages;) {
      const runs = await readVectors(ctx.db, source, model, read);
      if (runs.length === 0) return undefined;
      const isAnotherModel = runs.some((run) => run.dimensions !== dimensions);
      if (isAnotherModel) return void (await embedAfresh(ctx, source.id));

      await takeTurn();
      const page = toVectors(
        new Int8Array(Buffer.concat(runs.map((run) => run.vectors))),
        dimensions,
      );
      pages.push(page);
      read += page.count;
    }
    return pages;
  });
  return stored ?? [];
}
