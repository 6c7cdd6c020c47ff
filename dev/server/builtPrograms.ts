import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const backend = path.join(import.meta.dirname, '../../backend');
const folder = path.join(backend, 'dist/programs');
let building: Promise<string> | undefined;

async function buildPrograms(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: backend,
    entryPoints: ['src/features/**/*Process.ts'],
    entryNames: '[name]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@meanwhile/contract': '../contract/src/index.ts' },
    outdir: folder,
    write: false,
  });
  await mkdir(folder, { recursive: true });
  // Another server may be starting these programs, and must never find half a file.
  for (const file of outputFiles) {
    const draft = `${file.path}.${process.pid}`;
    await writeFile(draft, file.contents);
    await rename(draft, file.path);
  }
  return folder;
}

/** The `programsFolder` of a server that runs from its sources. */
export function builtPrograms(): Promise<string> {
  return (building ??= buildPrograms());
}
