import type { AgentAction, AwaySummary } from '@meanwhile/contract';
import { hasThread } from './threadEntry';

export type FeedRow =
  | { kind: 'away'; key: string; answered: number; waiting: number }
  | { kind: 'earlier'; key: string }
  | { kind: 'entry'; key: string; entry: AgentAction };

/** Threads that need the owner, then what is new since they last looked, then the rest. */
export function buildFeed(entries: AgentAction[], summary?: AwaySummary): FeedRow[] {
  const { answered = 0, threadsNeedingYou: waiting = 0, needsYou = [] } = summary ?? {};
  const oldestNew = entries
    .filter((entry) => !entry.silence && hasThread(entry))
    .slice(0, answered)
    .at(-1);
  const newEntries = oldestNew ? entries.slice(0, entries.indexOf(oldestNew) + 1) : [];

  const shown = new Set<string>();
  const once = ({ id }: AgentAction): boolean => !shown.has(id) && Boolean(shown.add(id));
  // A thread needs the owner once, however many of its questions are open.
  const flagged = new Set<string>();
  function toRow(entry: AgentAction): FeedRow {
    const isRepeat = entry.needsYou && flagged.has(entry.threadId);
    if (entry.needsYou) flagged.add(entry.threadId);
    return {
      kind: 'entry',
      key: entry.id,
      entry: isRepeat ? { ...entry, needsYou: false } : entry,
    };
  }

  const away = [...needsYou, ...newEntries].filter(once).map(toRow);
  const earlier = entries.filter(once).map(toRow);

  if (away.length) away.unshift({ kind: 'away', key: 'away', answered, waiting });
  if (earlier.length) earlier.unshift({ kind: 'earlier', key: 'earlier' });
  return [...away, ...earlier];
}
