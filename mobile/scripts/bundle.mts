import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

const hermescByHost: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(import.meta.url);
const hermesc = resolve(`hermes-compiler/hermesc/${hermescByHost[process.platform]}`);
const reactNative = resolve('react-native/cli.js');

// These bundles only prove that the app compiles, so they need no real server.
process.env.MEANWHILE_SERVER_URL ||= 'https://meanwhile.invalid';

function run(program: string, args: string[]): void {
  execFileSync(program, args, { stdio: 'inherit' });
}

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  const bundle = `${folder}/index.js`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    reactNative,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);

  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
