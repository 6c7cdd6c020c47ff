import type { AgentAction, Person } from '@meanwhile/contract';

/** An entry with someone to name and a thread to open, which a greeting has not. */
export type ThreadEntry = AgentAction & {
  trigger: Exclude<AgentAction['trigger'], 'profile_visit'>;
  person: Person;
};

export function hasThread(entry: AgentAction): entry is ThreadEntry {
  return entry.trigger !== 'profile_visit';
}
