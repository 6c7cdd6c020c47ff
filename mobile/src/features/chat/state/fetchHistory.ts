import type { HttpClient } from '../../../api/httpClient';
import { fetched, mergeHistory, type History } from './history';

/** All that happened after the message `after` or, with none, the newest page. */
export async function fetchHistory(http: HttpClient, id: string, after?: string): Promise<History> {
  let page = await http.call('listMessages', { params: { id }, query: { after } });
  let news = fetched(page.items, page.deletedIds);
  if (!after) return { ...news, olderCursor: page.nextCursor };

  while (page.nextCursor) {
    page = await http.call('listMessages', {
      params: { id },
      query: { after, cursor: page.nextCursor },
    });
    news = mergeHistory(news, fetched(page.items, page.deletedIds));
  }
  return news;
}
