import { answerTask } from '../../isolation/answerTask';
import type { Conversion, Converted } from './convert';

// A process converts one file, so it loads only that kind's library.
async function convert({ kind, file, output }: Conversion): Promise<Converted> {
  const prepare =
    kind === 'heic'
      ? (await import('./heic')).prepareHeic
      : (await import('./recordings')).prepareRecording;
  return { prepared: await prepare(file, output) };
}

function explain(error: unknown): Converted {
  const isOurFault = error instanceof Error && 'syscall' in error;
  return isOurFault ? { fault: error.message } : {};
}

answerTask(convert, explain);
