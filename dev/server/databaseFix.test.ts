import { expect, test } from 'vitest';
import { databaseFix } from './databaseFix';

const target = { host: 'localhost', port: 5432, user: 'robin', database: 'meanwhile_dev' };
const withPassword = 'DATABASE_URL=postgres://robin:PASSWORD@localhost:5432/meanwhile_dev';

test.each([
  ['ECONNREFUSED', '', 'sudo service postgresql start'],
  ['28000', 'role "robin" does not exist', 'createuser --port 5432 --createdb robin'],
  ['28P01', 'password authentication failed for user "robin"', withPassword],
  [undefined, 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string', withPassword],
  ['42501', 'permission denied to create database', 'ALTER ROLE "robin" CREATEDB'],
])('names the fix for %s %s', (code, message, fix) => {
  expect(databaseFix({ code, message }, target)).toContain(fix);
});

test('offers no fix for a fault that it does not know', () => {
  expect(databaseFix({ code: '53100', message: 'disk full' }, target)).toBeUndefined();
});
