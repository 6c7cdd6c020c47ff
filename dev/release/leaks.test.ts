import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { findLeaks } from './leaks';

it('passes the product and its packages', () => {
  const sources = ['mobile/index.js', 'backend/src/main.ts', 'node_modules/react/dev/index.js'];
  expect(findLeaks({ code: 'start()', sources })).toEqual([]);
});

it.each([
  'dev/seed/cast.ts',
  'test/support/clock.ts',
  'bench/main.ts',
  'mobile/src/api/http.test.ts',
  'node_modules/@meanwhile/dev/devApi.ts',
])('names the module %s', (source) => {
  expect(findLeaks({ code: '', sources: [source] })).toEqual([`was built from ${source}`]);
});

it.each([
  'devApi.ts',
  'device/standInBilling.ts',
  'device/standInPush.ts',
  'seed/cast.ts',
  'server/devRoutes.ts',
  'server/standInModel.ts',
  'server/standInStore.ts',
  'server/testLogins.ts',
])('knows a copy of %s by its text', (file) => {
  const code = readFileSync(new URL(`../${file}`, import.meta.url), 'utf8');
  expect(findLeaks({ code, sources: [] })).not.toEqual([]);
});
