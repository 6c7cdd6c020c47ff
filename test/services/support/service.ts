import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

export const loopback = '127.0.0.1';
const patienceMs = 60_000;

/** A free port, and an empty folder that goes when the service stops. */
interface Place {
  port: number;
  folder: string;
}

interface Service extends Place {
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, loopback);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, loopback);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Runs a program from PATH, and waits until it is ready: by default, until it takes connections. */
export async function startService(
  program: string,
  argumentsFor: (place: Place) => string[] | Promise<string[]>,
  { env = {}, isReady = isListening, port = 0 } = {},
): Promise<Service> {
  const folder = await mkdtemp(path.join(tmpdir(), `meanwhile-${program}-`));
  const place = { port: port || (await freePort()), folder };
  const child = spawn(program, await argumentsFor(place), {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, ...env },
  });
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  child.on('error', ({ message }) => (output += `${message}. Install it, and put it on PATH.`));
  const ended = new Promise((resolve) => child.on('close', resolve)).then(() => (hasEnded = true));

  async function stop(): Promise<void> {
    child.kill();
    await ended;
    await rm(folder, { recursive: true, force: true });
  }

  const deadline = Date.now() + patienceMs;
  while (!(await isReady(place.port))) {
    if (hasEnded || Date.now() > deadline) {
      await stop();
      throw new Error(`${program} did not start:\n${output}`);
    }
    await pause(50);
  }
  return { ...place, stop };
}
