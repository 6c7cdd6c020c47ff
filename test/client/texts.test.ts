import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from '@meanwhile/mobile/src/i18n/en';
import { es } from '@meanwhile/mobile/src/i18n/es';
import { expect, test } from 'vitest';

function flatten(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (texts: object) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]));

function appSource() {
  const folder = path.join(import.meta.dirname, '../../mobile/src');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
}

/** Each key that the source spells out. A `${...}` in it stands for any one part of a key. */
function keyPatterns(source: string) {
  const quotedKeys = source.matchAll(/['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)(?=['`])/g);
  const patterns = [...quotedKeys].map(([, key = '']) =>
    key.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.'),
  );
  const contextPluralOrChild = '(_moment|_story)?(_zero|_one|_other|\\.\\w+)?';
  return [...new Set(patterns)].map((key) => new RegExp(`^${key}${contextPluralOrChild}$`));
}

test('Spanish has every English text, with the same placeholders', () => {
  expect(placeholders(es)).toStrictEqual(placeholders(en));
});

test('the app uses every English text', () => {
  const patterns = keyPatterns(appSource());
  const keys = flatten(en).map(([key]) => key);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
