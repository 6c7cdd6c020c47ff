import type { Audience } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { rankPassages, splitIntoPassages } from './ranking';
import { listHearable, type Passage } from './repository';

export type { Passage };

export interface Inquiry {
  agentId: string;
  /** How close the person who asks is to the owner. */
  closeness: Audience;
  question: string;
  /** Whether a prompt has room for all of these. */
  fits(passages: Passage[]): boolean;
}

/** What this person may hear, most relevant first: whole items if all fit, or else their passages. */
export async function recall(ctx: Context, inquiry: Inquiry): Promise<Passage[]> {
  const items = await listHearable(ctx.db, inquiry.agentId, inquiry.closeness);
  const passages = inquiry.fits(items) ? items : items.flatMap(splitIntoPassages);
  return rankPassages(passages, inquiry.question);
}
