import { limits, routes } from '@meanwhile/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { anyCursor, anyValue, badValues, forgedCursors } from './badValues';
import { examplesOf } from './examples';
import { newScene, type Scene } from './scene';
import { isWellFormed, names, slotsOf, statusOf, withValue } from './walk';

const app = useServer();
let scene: Scene;
beforeAll(async () => void (scene = await newScene(app)));

const takesInput = (name) =>
  !routes[name] || ['params', 'query', 'body'].some((part) => routes[name][part]);
const takesCursor = (name) => routes[name]?.query?.shape.cursor;
const thenAtRandom = (examples) => ({
  seed: 8,
  examples,
  numRuns: examples.length + 10,
  endOnFailure: true,
});

test('every route and event has a well-formed example in examples.ts', () => {
  const isCovered = (name) => examplesOf(name, scene).every((input) => isWellFormed(name, input));
  expect(names.filter((name) => !isCovered(name))).toEqual([]);
});

test.each(names.filter(takesInput))('%s refuses malformed input, and never fails', async (name) => {
  for (const example of examplesOf(name, scene)) {
    const paths = slotsOf(example).map(({ path }) => path);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), anyValue, async (path, value) => {
        // These would spell the path of another route.
        fc.pre(path[0] !== 'params' || !['', '.', '..'].includes(value));
        const input = withValue(example, path, value);
        const status = await statusOf(scene.me, name, input);
        expect(status).not.toBe(500);
        if (!isWellFormed(name, input)) expect(status).toBe(path[0] === 'params' ? 404 : 422);
      }),
      thenAtRandom(paths.flatMap((path) => badValues.map((value) => [path, value]))),
    );
  }
});

test.each(names.filter(takesCursor))('%s never fails on a forged cursor', async (name) => {
  for (const example of examplesOf(name, scene)) {
    await fc.assert(
      fc.asyncProperty(anyCursor, async (cursor) => {
        const input = withValue(example, ['query', 'cursor'], cursor);
        expect(await statusOf(scene.me, name, input)).toBeOneOf([200, 422]);
      }),
      thenAtRandom(forgedCursors.map((cursor) => [cursor])),
    );
  }
});

test('the deepest nesting that fits in a request is refused', async () => {
  const depth = limits.requestBytes / 2 - 10;
  const { status } = await scene.me.fetch('/me', {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: `{"bio":${'['.repeat(depth)}${']'.repeat(depth)}}`,
  });
  expect(status).toBe(422);
});
