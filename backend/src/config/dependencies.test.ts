import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { expect, test } from 'vitest';
import { allSettings, dependenciesFromEnvironment } from './dependencies';
import { readSettings } from './environment';

const required = {
  DATABASE_URL: 'postgres://app:hunter2@localhost:5432/meanwhile',
  PUBLIC_URL: 'https://api.example.com/',
  SECRET: 'x'.repeat(32),
  MEDIA_FOLDER: 'media',
  MODEL_URL: 'http://localhost:8080/v1',
  MODEL_NAME: 'small',
  SMTP_URL: 'smtp://localhost:587',
  MAIL_FROM: 'Meanwhile <hello@example.com>',
};
const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');

const read = (changes = {}) => readSettings(allSettings, { ...required, ...changes });

test('an unedited copy of .env.example has every required setting named at once', () => {
  for (const name of Object.keys(required)) {
    expect(() => readSettings(allSettings, parse(example))).toThrow(`${name} is missing`);
  }
});

test('.env.example shows every setting, with its true default', () => {
  const shown = parse(example.replace(/^# (?=\w+=)/gm, ''));
  expect(Object.keys(shown)).toEqual(expect.arrayContaining(Object.keys(allSettings.shape)));
  expect(read({ ...shown, ...required })).toEqual(read());
});

test.each([
  ['PORT', 'eighty', 'a whole number'],
  ['PORT', '70000', 'a whole number'],
  ['SECRET', 'hunter2', '32 or more'],
  ['DATABASE_URL', 'mysql://app:hunter2@localhost', 'an address that starts with postgres://'],
  ['MODEL_URL', 'localhost:8080', 'an address that starts with https://'],
  ['LOG_LEVEL', 'loud', 'one of debug'],
])('%s=%s is explained, and its value is not repeated', (name, value, advice) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must be ${advice}`);
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test('the public address loses its last slash, so that links can be joined to it', () => {
  expect(read().PUBLIC_URL).toBe('https://api.example.com');
});

test('S3_URL takes the place of the folder, and needs a bucket and its keys', () => {
  const start = () => dependenciesFromEnvironment({ ...required, S3_URL: 'https://s3.invalid' });
  expect(start).toThrow('MEDIA_FOLDER must be left out');
  for (const name of ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY']) {
    expect(start).toThrow(`${name} is missing`);
  }
});
