import { timings } from '@meanwhile/contract';
import { useNow } from '../../api/useNow';

const TICK_MS = 250;

/** Milliseconds until the Digital Self replies. Zero once it is writing. */
export function useTimeLeft(replyDueAt: string): number {
  const leftMs = Date.parse(replyDueAt) - useNow(TICK_MS);
  return Math.min(Math.max(leftMs, 0), timings.replyWaitMs);
}
