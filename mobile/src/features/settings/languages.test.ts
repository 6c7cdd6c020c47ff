import { expect, test } from 'vitest';
import { settings } from '../../i18n/en/settings';
import { findLanguages, listedLanguage } from './languages';

test.each([
  [' ESPANOL ', ['es']],
  ['german', ['de']],
  ['日本', ['ja']],
  ['tieng viet', ['vi']],
  ['elvish', []],
])('“%s” finds %j', (query, found) => {
  expect(findLanguages(query, (language) => settings.language.names[language])).toEqual(found);
});

test('a regional tag counts as its language', () => {
  expect(['pt-BR', 'fil', 'FI', 'cy'].map(listedLanguage)).toEqual(['pt', 'fil', 'fi', undefined]);
});
