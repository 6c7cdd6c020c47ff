import type { Push } from '@meanwhile/backend/src/adapters/push/push';
import type { Dependencies } from '@meanwhile/backend/src/server/context';
import type { PushMessage } from '@meanwhile/contract';

export interface PushRelay extends Push {
  /** Hands over what has been waiting for a phone, oldest first. */
  collect(token: string): PushMessage[];
}

const keptForEachPhone = 20;

/** Stands in for a push service: it holds each push until its phone comes for it. */
export function createPushRelay(log: Dependencies['log']): PushRelay {
  const waiting = new Map<string, PushMessage[]>();
  return {
    async send(tokens, message) {
      const { recipientId, collapseKey } = message;
      log.info({ recipientId, collapseKey, phones: tokens.length }, 'push');
      for (const token of tokens) {
        const earlier =
          waiting.get(token)?.filter((held) => held.collapseKey !== collapseKey) ?? [];
        waiting.set(token, [...earlier, message].slice(-keptForEachPhone));
      }
    },
    collect(token) {
      const messages = waiting.get(token) ?? [];
      waiting.delete(token);
      return messages;
    },
  };
}
