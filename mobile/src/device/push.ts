import type { PushMessage } from '@meanwhile/contract';

export interface ReceivedPush extends PushMessage {
  /** False when it has only arrived. */
  wasTapped: boolean;
}

export interface PushGateway {
  /** Asks for permission if need be. Answers with this phone's token, or null if it is refused. */
  register(): Promise<string | null>;
  /** Reports arrivals and taps, the tap that launched the app too. Returns a function that unsubscribes. */
  onMessage(handler: (push: ReceivedPush) => void): () => void;
}
