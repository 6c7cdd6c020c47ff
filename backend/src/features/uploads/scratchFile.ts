import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Lends a private path. Whatever is written there is removed when `use` ends. */
export async function withScratchFile<Result>(
  use: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'meanwhile-upload-'));
  try {
    return await use(path.join(folder, 'file'));
  } finally {
    await rm(folder, { recursive: true, maxRetries: 2 });
  }
}
