import { randomUUID } from 'node:crypto';
import { clientEvents, routes, type ClientEventName, type RouteName } from '@meanwhile/contract';
import type { Input } from '../../support/caller';
import type { TestPerson } from '../../support/person';
import { fixture, upload } from '../uploads/steps';

export type Name = RouteName | ClientEventName;

export const names = Object.keys({ ...routes, ...clientEvents }) as Name[];

/** Every value in a request, with the keys that lead to it. */
export function slotsOf(value: unknown, path: string[] = []): { path: string[]; value: unknown }[] {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  const inner = children.flatMap(([key, child]) => slotsOf(child, [...path, key]));
  return path.length > 1 || path[0] === 'body' ? [{ path, value }, ...inner] : inner;
}

/** A new request, not a repeat, that differs from `input` in one value. */
export function withValue(input: Input, path: string[], value: unknown): Input {
  const copy = structuredClone(input);
  if (copy.body?.clientId) copy.body.clientId = randomUUID();
  // A URL carries only well-formed text.
  const asText = () => Buffer.from(typeof value === 'string' ? value : `${JSON.stringify(value)}`);
  path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)] =
    path[0] === 'body' ? value : asText().toString('utf8', 0, 1000);
  return copy;
}

export function isWellFormed(name: Name, input: Input): boolean {
  const parts = routes[name] ?? { body: clientEvents[name].payload };
  const sent = { body: {}, ...JSON.parse(JSON.stringify(input)) };
  return ['params', 'query', 'body'].every((part) => !parts[part]?.safeParse(sent[part]).error);
}

/** The status of a refusal, or 200 for any success. */
export async function statusOf(person: TestPerson, name: Name, input: Input): Promise<number> {
  try {
    if (name in clientEvents) await person.emit(name as ClientEventName, input.body);
    else if (name === 'upload') await upload(person, fixture('located.mp4'), 'a.mp4', input.query);
    else await person.call(name as RouteName, input);
    return 200;
  } catch (error) {
    if (!error.status) throw error;
    return error.status;
  }
}
