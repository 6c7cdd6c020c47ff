import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findLeaks, type BuiltFile } from './leaks';

const serverFolder = 'backend/dist';
const bundles = ['mobile/dist/android/index.js', 'mobile/dist/ios/index.js'];

/** Metro writes the first and last lines of a bundle itself, and lists them under these names. */
const metroOwn = /^(__prelude__$|require-)/;

function readBuilt(file: string): BuiltFile {
  const map: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return {
    code: readFileSync(file, 'utf8'),
    sources: map.sources
      .filter((source) => !metroOwn.test(source))
      .map((source) => path.relative('.', path.resolve(path.dirname(file), source))),
  };
}

const unbuilt = [`${serverFolder}/main.js`, ...bundles].find((file) => !existsSync(`${file}.map`));
if (unbuilt) {
  console.error(`${unbuilt}.map is missing. First run: npm run bundle && npm run build`);
  process.exit(1);
}

const serverFiles = readdirSync(serverFolder)
  .filter((name) => name.endsWith('.js'))
  .map((name) => `${serverFolder}/${name}`);
const built = [...serverFiles, ...bundles].map((file) => ({ file, ...readBuilt(file) }));
const leaks = built.flatMap((each) => findLeaks(each).map((leak) => `${each.file} ${leak}`));

if (leaks.length > 0) {
  console.error(leaks.join('\n'));
  process.exit(1);
}
const { size } = new Set(built.flatMap(({ sources }) => sources));
console.log(`The server and both bundles come from ${size} modules, none in dev/ or test/.`);
