import { APIError } from 'openai';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createLogger } from './logger';

const text = 'Dear diary\n    at home';

function lineFor(err: unknown) {
  let written = '';
  createLogger('info', { write: (line) => (written = line) }).error({ err }, 'failed');
  return written;
}

function databaseError(message: string, fields: object) {
  return Object.assign(new pg.DatabaseError(message, 0, 'error'), fields);
}

test.each([
  ['the row that a constraint refused', databaseError('refused', { code: '23514', detail: text })],
  ['a value that PostgreSQL quotes', databaseError(`invalid input: "${text}"`, { code: '22P02' })],
  [
    'an attached client or body',
    Object.assign(new Error('lost'), { client: { text }, body: text }),
  ],
  ['a parser’s complaint', new SyntaxError(`"${text}" is not valid JSON`)],
  ['a mail server’s answer', Object.assign(new Error(`Rejected: ${text}`), { response: text })],
  ['a model server’s answer', new APIError(400, undefined, text, new Headers())],
  ['a cause', new Error('failed', { cause: new SyntaxError(text) })],
  ['something thrown that is no error', text],
])('people’s text in %s stays out of the log', (_, error) => {
  expect(lineFor(error)).not.toMatch(/diary|"home/);
});

test('what an operator needs is kept', () => {
  const cause = databaseError('duplicate key', { code: '23505', constraint: 'users_handle_key' });
  expect(JSON.parse(lineFor(new TypeError('could not save', { cause }))).err).toMatchObject({
    type: 'TypeError',
    message: 'could not save',
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
    cause: { message: 'duplicate key', code: '23505', constraint: 'users_handle_key' },
  });
});
