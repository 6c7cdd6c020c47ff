import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Build } from './build';

/** Environment variables. One that is undefined is left out. */
export type Settings = Record<string, string | undefined>;

export interface ProcessOptions {
  /** Where the server looks for `.env`. By default, a folder without one. */
  cwd?: string;
  /** Such as `--cpu-prof`. */
  nodeArguments?: string[];
}

export type ServerProcess = ReturnType<typeof spawnServer> & {
  url: string;
  port: number;
  metricsUrl?: string;
};

const keptOutputChunks = 5000;
const listeningLine = /"url":"([^"]+)".*"msg":"listening"/;

/** All that a server requires. Its uploads go into the build's folder, and it can send no mail. */
export function requiredSettings(build: Build, databaseUrl: string, modelUrl: string): Settings {
  return {
    PORT: '0',
    PUBLIC_URL: 'https://meanwhile.test',
    DATABASE_URL: databaseUrl,
    SECRET: 'a secret that only these tests ever use',
    MEDIA_FOLDER: path.join(build.main, '../media'),
    MODEL_URL: modelUrl,
    MODEL_NAME: 'small',
    SMTP_URL: `smtp://${new URL(modelUrl).host}`,
    MAIL_FROM: 'hello@example.com',
  };
}

/** Runs the built server as its own process, with no settings but these. */
export function spawnServer(
  { main }: Build,
  env: Settings,
  { cwd = path.dirname(main), nodeArguments = [] }: ProcessOptions = {},
) {
  const child = spawn(process.execPath, [...nodeArguments, main], { cwd, env });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      if (chunks.push(chunk) > keptOutputChunks) chunks.shift();
    });
  }
  /** The latest of what the server has printed. */
  const output = () => Buffer.concat(chunks).toString();

  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);
  const exit = once(child, 'close').then(([code]) => {
    process.off('exit', killWithParent);
    return { code: code as number | null, output: output() };
  });

  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exit;
  }
  return { child, pid: child.pid as number, output, exit, kill, stop: () => kill('SIGTERM') };
}

/** Spawns the server and waits until it listens. Rejects with its output if it ends instead. */
export async function startServerProcess(
  build: Build,
  settings: Settings,
  options?: ProcessOptions,
): Promise<ServerProcess> {
  const server = spawnServer(build, settings, options);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', function findAddress() {
      const address = listeningLine.exec(server.output())?.[1];
      if (!address) return;
      server.child.stdout.off('data', findAddress);
      resolve(address);
    });
    server.exit.then(({ output }) => reject(new Error(`The server ended:\n${output}`)), reject);
  });
  const metricsUrl = /"metricsUrl":"([^"]+)"/.exec(server.output())?.[1];
  return { ...server, url, port: Number(new URL(url).port), metricsUrl };
}

/** What Prometheus would read from a server that was given `METRICS_PORT`. */
export async function metricsOf({ metricsUrl }: ServerProcess): Promise<string> {
  if (!metricsUrl) throw new Error('This server was started without METRICS_PORT.');
  return (await fetch(metricsUrl)).text();
}
