import { config } from 'dotenv';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** The process's environment, over the optional `.env` of the working folder. */
export function readEnvironment(): Environment {
  const { parsed } = config({ processEnv: {}, quiet: true });
  return { ...parsed, ...process.env };
}

export class SettingsError extends Error {}

/** Names every setting that is missing or wrong, and never repeats a value. Empty means unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? 'must be' : 'is missing. Set it to'} ${message}.`;
  });
  throw new SettingsError(
    ['Check these settings (.env.example describes them):', ...new Set(problems)].join('\n'),
  );
}

export function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`a whole number from ${min} to ${max}`).int().min(min).max(max);
}

export function urlOf(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
  });
}

export const webUrl = urlOf('https', 'http').overwrite((url) => url.replace(/\/+$/, ''));
