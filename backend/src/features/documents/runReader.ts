import path from 'node:path';
import type { Readable } from 'node:stream';
import type { RefusalCode } from '@meanwhile/contract';
import { runIsolated, type Caps } from '../../isolation/runIsolated';
import type { Context } from '../../server/context';
import type { DocumentFormat } from './formats';

export type Reading = { text: string } | { code: RefusalCode; message?: string };

export const readerCaps: Caps = { ms: 30_000, memoryBytes: 768 * 1024 * 1024 };

export async function runReader(
  { settings }: Context,
  format: DocumentFormat,
  content: Readable,
  caps = readerCaps,
): Promise<Reading> {
  const reader = path.join(settings.programsFolder, 'readerProcess.js');
  const reading = await runIsolated<Reading>(reader, format, caps, content);
  return reading ?? { code: 'file_too_complex' };
}
