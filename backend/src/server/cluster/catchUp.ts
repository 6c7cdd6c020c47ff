import type { ServerEventName } from '@meanwhile/contract';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { second } from '../../adapters/clock';
import type { Queries } from '../../db/database';
import { findOpenSessions } from '../../features/accounts/sessions';

interface CatchUp {
  /** Every phone on this server may have missed an event. */
  request(): void;
  stop(): void;
}

/** Each phone answers with several reads, so they are not all told at once. */
const phonesPerSecond = 200;

/** Makes up for lost events: closes the sockets that should have been, and has the rest ask again. */
export function startCatchUp(
  io: Server,
  db: Queries,
  log: Logger,
  isOutOfTouch: () => boolean,
): CatchUp {
  const behind = new Set<string>();
  let isRequested = false;
  let isBusy = false;

  async function closeEndedSessions(): Promise<void> {
    const sockets = [...io.sockets.sockets.values()];
    const open = await findOpenSessions(
      db,
      sockets.map(({ data }) => data.sessionId),
    );
    for (const socket of sockets) if (!open.has(socket.data.sessionId)) socket.disconnect(true);
  }

  async function step(): Promise<void> {
    if (isRequested) for (const id of io.sockets.sockets.keys()) behind.add(id);
    isRequested = false;
    if (behind.size === 0 && !isOutOfTouch()) return;

    // This also holds the phones back for as long as the database could not answer them.
    await closeEndedSessions();
    for (const id of [...behind].slice(0, phonesPerSecond)) {
      behind.delete(id);
      io.sockets.sockets.get(id)?.emit('events:missed' satisfies ServerEventName, {});
    }
  }

  const stepping = setInterval(async () => {
    if (isBusy) return;
    isBusy = true;
    await step().catch((err: unknown) => log.warn({ err }, 'phones cannot catch up yet'));
    isBusy = false;
  }, second);

  return { request: () => void (isRequested = true), stop: () => clearInterval(stepping) };
}
