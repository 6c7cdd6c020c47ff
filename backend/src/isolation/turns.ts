import pLimit, { type LimitFunction } from 'p-limit';

type InTurn = <Result>(personId: string, work: () => Promise<Result>) => Promise<Result>;

/** Each person's tasks go one at a time, so that nobody can occupy every place. */
export function takeTurns(places: number): InTurn {
  const shared = pLimit(places);
  const personal = new Map<string, { queue: LimitFunction; tasks: number }>();

  return async (personId, work) => {
    const own = personal.get(personId) ?? { queue: pLimit(1), tasks: 0 };
    personal.set(personId, own);
    own.tasks++;
    try {
      return await own.queue(() => shared(work));
    } finally {
      if (--own.tasks === 0) personal.delete(personId);
    }
  };
}
