import type { CreditPack, Person, PushMessage, SignedIn } from '@meanwhile/contract';

export const modelModes = ['ok', 'slow', 'fail'] as const;
export type ModelMode = (typeof modelModes)[number];

export interface SentCode {
  to: string;
  code: string;
}

export interface TestLogin extends Person {
  about: string;
}

export interface DevStatus {
  /** How far the server's clock is ahead of the real one. */
  leadMs: number;
  /** Null for the stand-in. */
  modelName: string | null;
  modelMode: ModelMode;
}

export interface DevApi {
  status(): Promise<DevStatus>;
  inbox(to?: string): Promise<{ items: SentCode[] }>;
  logins(): Promise<{ items: TestLogin[] }>;
  startSession(handle: string): Promise<SignedIn>;
  collectPushes(token: string): Promise<{ items: PushMessage[] }>;
  receipt(userId: string, packId: CreditPack['id']): Promise<{ receipt: string }>;
  skip(advanceMs: number): Promise<DevStatus>;
  setModel(mode: ModelMode): Promise<DevStatus>;
}

/** The `/dev` routes, for the panel and for browser tests. */
export function createDevApi(serverUrl: string): DevApi {
  async function ask<Answer>(path: string, body?: object): Promise<Answer> {
    const response = await fetch(
      `${serverUrl}/dev/${path}`,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) throw new Error(`/dev/${path} answered ${await response.text()}`);
    return (await response.json()) as Answer;
  }

  return {
    status: () => ask('status'),
    inbox: (to = '') => ask(`inbox?to=${encodeURIComponent(to)}`),
    logins: () => ask('logins'),
    startSession: (handle) => ask('sessions', { handle }),
    collectPushes: (token) => ask('pushes', { token }),
    receipt: (userId, packId) => ask('receipts', { userId, packId }),
    skip: (advanceMs) => ask('clock', { advanceMs }),
    setModel: (mode) => ask('model', { mode }),
  };
}
