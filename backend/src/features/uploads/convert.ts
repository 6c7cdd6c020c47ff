import path from 'node:path';
import { Refusal } from '@meanwhile/contract';
import { runIsolated, type Caps } from '../../isolation/runIsolated';
import { takeTurns } from '../../isolation/turns';
import { perServer, type Context } from '../../server/context';
import type { Prepared } from './media';

export interface Conversion {
  kind: 'heic' | 'recording';
  file: string;
  output: string;
}

/** Empty if the file is unreadable. A `fault` is the server's own, such as a full disk. */
export interface Converted {
  prepared?: Prepared;
  fault?: string;
}

const caps: Caps = { ms: 60_000, memoryBytes: 1024 * 1024 * 1024 };
const turnsOf = perServer(() => takeTurns(3));

/** In a process of its own, since these parsers would otherwise hold up the whole server. */
export async function convert(ctx: Context, ownerId: string, task: Conversion): Promise<Prepared> {
  const converter = path.join(ctx.settings.programsFolder, 'converterProcess.js');
  const answer = await turnsOf(ctx)(ownerId, () => runIsolated<Converted>(converter, task, caps));
  if (answer?.prepared) return answer.prepared;
  if (answer?.fault) throw new Error(answer.fault);
  const code = task.kind === 'heic' ? 'photo_unreadable' : 'recording_unreadable';
  throw new Refusal(code, { field: 'file' });
}
