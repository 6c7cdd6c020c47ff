import { useState } from 'react';

interface Place {
  page: number;
  turnTo(page: number): void;
  rewind(): void;
}

/**
 * Stays with a Moment while the list changes around it, and with its place when it goes. Until the
 * list has settled or a page is turned, the place is simply the top, where new Moments arrive.
 */
export function usePlace(ids: string[], isSettled: boolean, startId?: string): Place {
  const [held, hold] = useState<{ id?: string; page: number }>({ id: startId, page: 0 });
  const found = held.id ? ids.indexOf(held.id) : -1;
  const page = found >= 0 ? found : Math.max(Math.min(held.page, ids.length - 1), 0);
  const id = ids[page];
  if (isSettled && id && (id !== held.id || page !== held.page)) hold({ id, page });
  return {
    page,
    turnTo: (next) => hold({ id: ids[next], page: next }),
    rewind: () => hold({ page: 0 }),
  };
}
