import { limits, type KnowledgeUsage } from '@meanwhile/contract';

/** An item is still used on its last day. */
export function hasEnded(endsOn: string | null, today: string): boolean {
  return endsOn !== null && endsOn < today;
}

/** From 0 to 1, by whichever limit is nearer. */
export function fullness({ items, bytes }: KnowledgeUsage): number {
  return Math.max(items / limits.knowledgeItems, bytes / limits.knowledgeBytes);
}
