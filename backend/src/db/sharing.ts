import type { Logger } from 'pino';
import { inBatches } from './batches';
import { sql, type Database, type Transaction } from './database';

interface Sharing<Item, Result> {
  maxSize: number;
  /** Items with the same key must see each other's writes, so they never share a transaction. */
  keptApartBy(item: Item): string;
  /** Answers for each item, in order. It may run again for one whose commit went unanswered. */
  work(tx: Transaction, items: Item[]): Promise<Result[]>;
}

const beImpatient = sql`
  SELECT set_config('lock_timeout', '25ms', true), set_config('statement_timeout', '1s', true)`;

/**
 * Lets items that arrive together share a transaction, but not each other's troubles. If it fails or
 * is held up, each item starts over in a transaction of its own.
 */
export function sharingTransactions<Item, Result extends object>(
  { db, log }: { db: Database; log: Logger },
  { maxSize, keptApartBy, work }: Sharing<Item, Result>,
): (item: Item) => Promise<Result> {
  const together = inBatches(maxSize, async (arrived: Item[]) => {
    const keys = arrived.map(keptApartBy);
    const items = arrived.filter((item, index) => keys.indexOf(keptApartBy(item)) === index);
    const results = await db
      .transaction((tx) => {
        tx.enqueue(beImpatient);
        return work(tx, items);
      })
      .catch((err: unknown) => void log.debug({ err }, 'a shared transaction was split up'));
    return arrived.map((item) => results?.[items.indexOf(item)]);
  });

  async function alone(item: Item): Promise<Result> {
    const [result] = await db.transaction((tx) => work(tx, [item]));
    if (!result) throw new Error('Expected a result for each item.');
    return result;
  }

  return async (item) => (await together(item)) ?? alone(item);
}
