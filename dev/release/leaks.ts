import path from 'node:path';
import { storeTitle } from '../device/standInBilling';
import { addressOf } from '../seed/cast';

const productSources = [
  /^(backend|contract|mobile)\/src\/(?!.*\.test\.\w+$)/,
  /^mobile\/(index\.js|app\.json|assets\/)/,
  /(^|\/)node_modules\/(?!@meanwhile\/)/,
];

/** Texts of the seed, the stand-ins and the dev routes. They also catch a copy in product code. */
const markers = [
  addressOf(''),
  storeTitle,
  'standIn',
  'TestLogin',
  'testLogin',
  'collectPushes',
  'advanceMs',
];

export interface BuiltFile {
  code: string;
  /** What it was made from, relative to the repository. */
  sources: string[];
}

export function findLeaks({ code, sources }: BuiltFile): string[] {
  const strangers = sources
    .map((source) => source.replaceAll(path.sep, '/'))
    .filter((source) => !productSources.some((pattern) => pattern.test(source)));
  return [
    ...strangers.map((source) => `was built from ${source}`),
    ...markers.filter((marker) => code.includes(marker)).map((marker) => `holds "${marker}"`),
  ];
}
