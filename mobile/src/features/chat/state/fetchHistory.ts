import type { HttpClient } from '../../../api/httpClient';
import { fetched, mergeHistory, savedHistory, type History } from './history';

/** Links to media expire, so a history is loaded afresh once it is this old. */
const RELOAD_AFTER_MS = 24 * 60 * 60 * 1000;

async function fetchSince(http: HttpClient, id: string, after: string): Promise<History> {
  let page = await http.call('listMessages', { params: { id }, query: { after } });
  let news = fetched(page.items, page.deletedIds);
  while (page.nextCursor) {
    page = await http.call('listMessages', {
      params: { id },
      query: { after, cursor: page.nextCursor },
    });
    news = mergeHistory(news, fetched(page.items, page.deletedIds));
  }
  return news;
}

/** The newest page, and within reason as many more as reach back to `seq`. */
async function fetchBackTo(http: HttpClient, id: string, seq = Infinity): Promise<History> {
  let page = await http.call('listMessages', { params: { id }, query: {} });
  let messages = page.items;
  while (
    page.nextCursor &&
    (messages[0]?.seq ?? 0) > seq &&
    messages.length <= savedHistory.messages
  ) {
    page = await http.call('listMessages', { params: { id }, query: { cursor: page.nextCursor } });
    messages = [...page.items, ...messages];
  }
  return { ...fetched(messages), olderCursor: page.nextCursor };
}

/** All that happened since what is held or, with a `loadedAt`, a history to replace it. */
export async function fetchHistory(
  http: HttpClient,
  id: string,
  held: History | undefined,
  now: number,
): Promise<History> {
  if (held?.completeTo && now - (held.loadedAt ?? 0) < RELOAD_AFTER_MS) {
    return fetchSince(http, id, held.completeTo.id);
  }
  return { ...(await fetchBackTo(http, id, held?.messages[0]?.seq)), loadedAt: now };
}
