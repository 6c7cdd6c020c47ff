import type { PushMessage } from '@meanwhile/contract';

export interface Push {
  /** `tokens` name the phones of one person. Rejects if it should be tried again. */
  send(tokens: string[], message: PushMessage): Promise<void>;
}
