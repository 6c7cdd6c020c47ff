import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface Caps {
  ms: number;
  memoryBytes: number;
}

/**
 * Gives one task to a program that calls `answerTask`, and answers with undefined if it passed a
 * cap. A thread would not do: its memory limit leaves out buffers, which is where a zip bomb unpacks.
 */
export async function runIsolated<Answer extends object>(
  program: string,
  task: unknown,
  caps: Caps,
  stdin = Readable.from([]),
): Promise<Answer | undefined> {
  const child = fork(program, [JSON.stringify(task), JSON.stringify(caps)], {
    cwd: path.dirname(program),
    env: {},
    execArgv: [],
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
  });
  let answer: Answer | undefined;
  child.once('message', (message: Answer) => {
    answer = message;
    child.kill();
  });
  const [sending, ending] = await Promise.allSettled([
    pipeline(stdin, child.stdin as Writable),
    once(child, 'close'),
  ]);

  if (!answer && child.signalCode) return undefined;
  if (ending.status === 'rejected') throw ending.reason;
  if (sending.status === 'rejected') throw sending.reason;
  if (!answer) throw new Error(`${path.basename(program)} ended with code ${child.exitCode}.`);
  return answer;
}
