import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import type { RefusalCode } from '@meanwhile/contract';
import type { DocumentFormat } from './formats';

export type Reading = { text: string } | { code: RefusalCode; message?: string };

export interface ReaderCaps {
  ms: number;
  memoryBytes: number;
}

export const readerCaps: ReaderCaps = { ms: 30_000, memoryBytes: 768 * 1024 * 1024 };

// The reader lies beside this module, both in the source and in the build.
const { dir, ext } = path.parse(fileURLToPath(import.meta.url));
const entry = path.join(dir, `readerProcess${ext}`);
const execArgv = ext === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Reads one document in a process of its own. A thread would not do: its memory limit leaves out
 * buffers, which is where a zip bomb unpacks.
 */
export async function runReader(
  format: DocumentFormat,
  content: Readable,
  caps = readerCaps,
): Promise<Reading> {
  const reader = fork(entry, [format, JSON.stringify(caps)], {
    cwd: dir,
    env: {},
    execArgv,
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
  });
  let reading: Reading | undefined;
  reader.once('message', (message: Reading) => {
    reading = message;
    reader.kill();
  });
  const [sending, ending] = await Promise.allSettled([
    pipeline(content, reader.stdin as Writable),
    once(reader, 'close'),
  ]);

  if (!reading && reader.signalCode) return { code: 'file_too_complex' };
  if (ending.status === 'rejected') throw ending.reason;
  if (sending.status === 'rejected') throw sending.reason;
  if (!reading) throw new Error(`The document reader ended with code ${reader.exitCode}.`);
  return reading;
}
