import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';

const main = path.resolve(import.meta.dirname, '../../../backend/dist/main.js');

/** Runs the built server as its own process, with no settings but these and a `.env` in `cwd`. */
export function spawnServer(cwd: string, env: Record<string, string>) {
  const child = spawn(process.execPath, [main], { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exit = once(child, 'close').then(([code]) => ({ code, output }));

  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  onTestFinished(async () => void (await kill('SIGKILL')));
  return { exit, kill };
}
