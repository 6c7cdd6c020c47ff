import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage';

export function folderStorage(folder: string): Storage {
  mkdirSync(folder, { recursive: true });

  function fileOf(key: string): string {
    if (!/^\w[\w.-]*$/.test(key)) throw new Error(`Not a storage key: ${key}`);
    return path.join(folder, key);
  }

  return {
    async write(key, content) {
      // Renamed once whole, so that nobody reads half a file.
      const partial = `${fileOf(key)}.${randomUUID()}.partial`;
      try {
        await pipeline(content, createWriteStream(partial, { flush: true }));
        await rename(partial, fileOf(key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    async size(key) {
      try {
        return (await stat(fileOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    read: async (key, range) => (await open(fileOf(key))).createReadStream(range),
    remove: async (key) => rm(fileOf(key), { force: true }),
  };
}
