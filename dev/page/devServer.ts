import { useEffect, useState } from 'react';
import { createDevApi, type DevStatus, type SentCode } from '../devApi';
import { serverUrl } from './serverUrl';

export const devApi = createDevApi(serverUrl);

interface Snapshot {
  status?: DevStatus;
  codes: SentCode[];
  isDown: boolean;
}

export interface DevServerView extends Snapshot {
  /** Shows the outcome of a request as soon as it has one. */
  follow(request: Promise<unknown>): void;
}

const pollMs = 1000;

async function snapshotAfter(request?: Promise<unknown>): Promise<Snapshot> {
  try {
    await request;
    const [status, inbox] = await Promise.all([devApi.status(), devApi.inbox()]);
    return { status, codes: inbox.items, isDown: false };
  } catch {
    return { codes: [], isDown: true };
  }
}

export function useDevServer(): DevServerView {
  const [snapshot, setSnapshot] = useState<Snapshot>({ codes: [], isDown: false });

  useEffect(() => {
    const refresh = (): void => void snapshotAfter().then(setSnapshot);
    refresh();
    const polling = setInterval(refresh, pollMs);
    return () => clearInterval(polling);
  }, []);

  return { ...snapshot, follow: (request) => void snapshotAfter(request).then(setSnapshot) };
}
