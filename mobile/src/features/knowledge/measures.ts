import { limits, type KnowledgeUsage } from '@meanwhile/contract';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** An item is still used on its last day. */
export function hasEnded(endsOn: string | null, today: string): boolean {
  return endsOn !== null && endsOn < today;
}

/** From 0 to 1, by whichever limit is nearer. */
export function fullness({ items, bytes }: KnowledgeUsage): number {
  return Math.max(items / limits.knowledgeItems, bytes / limits.knowledgeBytes);
}

export function sizeOf(bytes: number): { amount: number; unit: 'kilobytes' | 'megabytes' } {
  return bytes < MEGABYTE
    ? { amount: Math.ceil(bytes / KILOBYTE), unit: 'kilobytes' }
    : { amount: Number((bytes / MEGABYTE).toFixed(1)), unit: 'megabytes' };
}
