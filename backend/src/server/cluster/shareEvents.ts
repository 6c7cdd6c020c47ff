import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { createAdapter } from '@socket.io/redis-adapter';
import { createClient } from 'redis';
import type { Server } from 'socket.io';
import { second } from '../../adapters/clock';
import type { Dependencies } from '../context';
import { Pulse } from './pulse';

const beatChannel = 'meanwhile:beats';
const mostUnansweredCommands = 50_000;

/** The adapter awaits none of its commands, so one that failed would end the process. */
function catching<Name extends string>(
  client: Record<NoInfer<Name>, (...parts: never[]) => Promise<unknown>>,
  commands: Name[],
  onFailure: () => void,
): object {
  const guarded = Object.create(client);
  for (const name of commands) {
    guarded[name] = (...parts: never[]) => client[name](...parts).catch(onFailure);
  }
  return guarded;
}

/** Sends events through Redis. While it is away they are dropped, not queued, and `onMissed` follows. */
export async function shareEvents(
  io: Server,
  url: string,
  { log, rateLimiter }: Dependencies,
  onMissed: () => void,
): Promise<{ pulse: Pulse; leave(): Promise<void> }> {
  const pulse = new Pulse(randomUUID(), onMissed);
  const skip = (): void => pulse.skip();
  const publisher = createClient({
    url,
    disableOfflineQueue: true,
    commandsQueueMaxLength: mostUnansweredCommands,
  });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  for (const client of clients) {
    client.on('error', (err) => {
      log.warn({ err }, 'Redis is unreachable');
      pulse.doubt();
    });
  }
  await Promise.all(clients.map((client) => client.connect()));

  io.adapter(
    createAdapter(
      catching(publisher, ['publish'], skip),
      catching(subscriber, ['unsubscribe', 'pUnsubscribe'], skip),
    ),
  );
  rateLimiter.shareThrough?.(publisher);
  await subscriber.subscribe(beatChannel, (beat) => pulse.hear(JSON.parse(beat)));
  // A break may be over between two beats.
  subscriber.on('ready', onMissed);

  const sendBeat = (isLast = false): Promise<unknown> =>
    publisher.publish(beatChannel, JSON.stringify(pulse.beat(isLast))).catch(skip);
  const beating = setInterval(sendBeat, second);

  async function leave(): Promise<void> {
    clearInterval(beating);
    // Once the last beat is through, so is every event before it.
    await Promise.race([sendBeat(true), pause(second, undefined, { ref: false })]);
    for (const client of clients) client.destroy();
  }
  return { pulse, leave };
}
