import { minute, shifted } from '../../../adapters/clock';
import { ModelFailure } from '../../../adapters/model/modelFailure';
import { sql, type Transaction } from '../../../db/database';
import { cancelTimers, setTimer, setTimers } from '../../../jobs/timers';
import type { Job } from '../../../jobs/worker';
import type { Context } from '../../../server/context';
import { embedTexts } from './embed';
import { indexedText } from './indexedText';
import { appendVectors, deleteVectors, findSource, type Source } from './repository';
import { quantise } from './vectors';

const kind = 'embedding';
// Small requests, one at a time, leave the model server free to embed people's questions.
const passagesPerRequest = 16;
// Then the item goes to the back of the queue, so that a large file holds up no one's note.
const requestsPerRun = 8;
const retryMs = minute;

/** Call it in the transaction that adds or edits an item. It only sets a timer. */
export async function indexKnowledge(ctx: Context, tx: Transaction, itemId: string): Promise<void> {
  await deleteVectors(tx, itemId, ctx.models.embedding?.name);
  if (!ctx.models.embedding) return;
  // A timer that was only moved would end with the run that is embedding the old wording.
  await tx.run(cancelTimers(kind, sql`SELECT ${itemId}::uuid`));
  await setTimer(tx, kind, itemId, ctx.clock.now());
}

/** Queues what was taught under another embedding model, or under none. */
export async function embedWhatIsMissing(ctx: Context, sources: Source[]): Promise<void> {
  const ids = sources.filter((source) => !source.isEmbedded).map((source) => source.id);
  if (!ctx.models.embedding || ids.length === 0) return;
  const unqueued = sql`
    SELECT item_id, ${ctx.clock.now()}::timestamptz FROM unnest(${ids}::uuid[]) item_id
    WHERE NOT EXISTS (SELECT FROM timers WHERE subject_id = item_id AND kind = ${kind})
    ORDER BY item_id`;
  await ctx.db.run(setTimers(kind, unqueued));
}

async function embedMore(ctx: Context, itemId: string, signal: AbortSignal): Promise<Date | void> {
  const model = ctx.models.embedding;
  const source = model && (await findSource(ctx.db, itemId, model.name));
  if (!source || source.isEmbedded) return;
  const text = await indexedText(ctx, source);
  if (!text) return;

  await deleteVectors(ctx.db, itemId, model.name);
  let done = source.embeddedPassages;
  for (let request = 0; done < text.passages.length; request++) {
    if (request === requestsPerRun) return ctx.clock.now();
    const batch = text.passages
      .slice(done, done + passagesPerRequest)
      .map((passage) => text.heading + passage);
    const values = quantise(await embedTexts(model, batch, signal));
    const run = {
      reaches: done + batch.length,
      isLast: done + batch.length === text.passages.length,
      dimensions: values.length / batch.length,
      vectors: Buffer.from(values.buffer),
    };
    if (!(await appendVectors(ctx.db, source, model.name, done, run))) return ctx.clock.now();
    done = run.reaches;
  }
}

export const embeddingJob: Job = {
  kind,
  concurrency: () => 1,
  async run(ctx, timer, signal) {
    try {
      return await embedMore(ctx, timer.subjectId, signal);
    } catch (err) {
      if (!(err instanceof ModelFailure)) throw err;
      ctx.log.warn({ err }, 'could not embed knowledge: trying again later');
      return shifted(ctx.clock.now(), retryMs);
    }
  },
};
