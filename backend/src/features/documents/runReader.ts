import type { Readable } from 'node:stream';
import type { RefusalCode } from '@meanwhile/contract';
import { programBeside, runIsolated, type Caps } from '../../isolation/runIsolated';
import type { DocumentFormat } from './formats';

export type Reading = { text: string } | { code: RefusalCode; message?: string };

export const readerCaps: Caps = { ms: 30_000, memoryBytes: 768 * 1024 * 1024 };
const reader = programBeside(import.meta.url, 'readerProcess');

export async function runReader(
  format: DocumentFormat,
  content: Readable,
  caps = readerCaps,
): Promise<Reading> {
  const reading = await runIsolated<Reading>(reader, format, caps, content);
  return reading ?? { code: 'file_too_complex' };
}
