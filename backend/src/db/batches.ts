interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns single calls into batches, so that they share round trips and a commit. One batch runs at a
 * time and the next gathers meanwhile: a lone call waits for nothing, and order is kept.
 */
export function inBatches<Item, Result>(
  maxSize: number,
  runBatch: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, maxSize);
      await runBatch(batch.map(({ item }) => item)).then(
        (results) => results.forEach((result, index) => batch[index]?.resolve(result)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) setImmediate(drain);
      isDraining = true;
    });
}
