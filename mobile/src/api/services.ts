import type { Billing } from '../device/billing';
import type { MediaPicker } from '../device/files';
import type { KeptFiles } from '../device/keptFiles';
import type { Credentials } from './credentials';
import type { HttpClient } from './httpClient';
import type { Realtime } from './realtime';

/** What thunks, listeners and endpoints receive as `extra`. */
export interface Services {
  http: HttpClient;
  realtime: Realtime;
  credentials: Credentials;
  keptFiles: KeptFiles;
  posterOf: MediaPicker['posterOf'];
  billing?: Billing;
  /** Resolves once the store's saved slices are on disk. */
  flush(): Promise<void>;
}
