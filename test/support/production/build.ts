import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const backend = path.resolve(import.meta.dirname, '../../../backend');

export interface Build {
  main: string;
  remove(): Promise<void>;
}

/** Runs the production build into a folder of its own, from which the packages can be found. */
export async function buildServer(): Promise<Build> {
  const folder = path.join(backend, 'dist', `private-${randomUUID()}`);
  await promisify(execFile)('npm', ['run', 'build', '--', `--outdir=${folder}`], { cwd: backend });
  return {
    main: path.join(folder, 'main.js'),
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
