import type { AgentAction, AwaySummary } from '@meanwhile/contract';

export type FeedRow =
  | { kind: 'away'; key: string; answered: number; waiting: number }
  | { kind: 'earlier'; key: string }
  | { kind: 'entry'; key: string; entry: AgentAction };

const toRow = (entry: AgentAction): FeedRow => ({ kind: 'entry', key: entry.id, entry });

/** Threads that need the owner, then what is new since they last looked, then the rest. */
export function buildFeed(entries: AgentAction[], summary?: AwaySummary): FeedRow[] {
  const { answered = 0, threadsNeedingYou: waiting = 0, needsYou = [] } = summary ?? {};
  const oldestNew = entries
    .filter(({ silence }) => !silence)
    .slice(0, answered)
    .at(-1);
  const newEntries = oldestNew ? entries.slice(0, entries.indexOf(oldestNew) + 1) : [];

  const shown = new Set<string>();
  const once = ({ id }: AgentAction): boolean => !shown.has(id) && Boolean(shown.add(id));
  const away = [...needsYou, ...newEntries].filter(once).map(toRow);
  const earlier = entries.filter(once).map(toRow);

  if (away.length) away.unshift({ kind: 'away', key: 'away', answered, waiting });
  if (earlier.length) earlier.unshift({ kind: 'earlier', key: 'earlier' });
  return [...away, ...earlier];
}
