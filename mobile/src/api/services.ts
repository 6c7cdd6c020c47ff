import type { Credentials } from './credentials';
import type { HttpClient } from './httpClient';
import type { Realtime } from './realtime';

/** What thunks, listeners and endpoints receive as `extra`. */
export interface Services {
  http: HttpClient;
  realtime: Realtime;
  credentials: Credentials;
  /** Resolves once the store's saved slices are on disk. */
  flush(): Promise<void>;
}
