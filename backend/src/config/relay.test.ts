import { expect, it } from 'vitest';
import { relayFromEnvironment } from './relay';

it('has no relay unless one is named', () => {
  expect(relayFromEnvironment({ TURN_URLS: '' })).toBeUndefined();
});

it('reads a list of addresses', () => {
  const env = { TURN_URLS: 'turn:a.example:3478, turns:a.example?transport=tcp', TURN_SECRET: 's' };
  expect(relayFromEnvironment(env)).toEqual({
    urls: ['turn:a.example:3478', 'turns:a.example?transport=tcp'],
    secret: 's',
  });
});

it.each([
  [{ TURN_URLS: 'turn:a.example' }, 'TURN_SECRET is missing'],
  [{ TURN_SECRET: 's' }, 'TURN_URLS is missing'],
  [{ TURN_URLS: 'turn://a.example', TURN_SECRET: 's' }, 'TURN_URLS must be addresses'],
])('names what is wrong with %o', (env, problem) => {
  expect(() => relayFromEnvironment(env)).toThrow(problem);
});
