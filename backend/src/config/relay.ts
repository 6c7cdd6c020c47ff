import { z } from 'zod';
import type { ServerSettings } from '../server/context';
import { readSettings, type Environment } from './environment';

const urlList = /^(\s*(stun|turns?):[^\s,/]+\s*(,|$))+$/;

const relay = z.object({
  TURN_URLS: z
    .string('addresses such as turn:relay.example.com:3478, with commas between')
    .regex(urlList),
  TURN_SECRET: z.string('coturn’s static-auth-secret'),
});

export const relaySettings = relay.partial();

/** Either both settings or neither. */
export function relayFromEnvironment(env: Environment): ServerSettings['relay'] {
  if (Object.keys(readSettings(relaySettings, env)).length === 0) return undefined;
  const { TURN_URLS, TURN_SECRET } = readSettings(relay, env);
  return { urls: TURN_URLS.split(/[\s,]+/).filter(Boolean), secret: TURN_SECRET };
}
