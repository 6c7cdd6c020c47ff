import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { apiPage, apiPagePath } from './apiPage';

test('the API page matches the contract', async () => {
  expect(await readFile(apiPagePath, 'utf8'), 'Run `npm run docs:api`').toBe(await apiPage());
});
