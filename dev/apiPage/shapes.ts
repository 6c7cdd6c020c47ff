import * as contract from '@meanwhile/contract';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The objects that the contract exports, so that an answer can name one instead of repeating it. */
const names = z.registry<{ id: string }>();
for (const [name, value] of Object.entries<unknown>(contract)) {
  if (!(value instanceof z.ZodObject)) continue;
  const id = name.charAt(0).toUpperCase() + name.slice(1);
  names.add(value, { id });
}

function range(least?: number, most?: number): string {
  // Larger bounds come from an integer's width, not from a rule.
  const [from, to] = [least, most].map((bound) =>
    bound === undefined || Math.abs(bound) >= 2 ** 31 - 1 ? '' : String(bound),
  );
  return from || to ? `(${from}..${to})` : '';
}

function fields({ properties = {}, required = [], additionalProperties }: JsonSchema): string[] {
  const known = Object.entries(properties).map(
    ([name, value]) => `${name}${required.includes(name) ? '' : '?'}: ${write(value)}`,
  );
  return additionalProperties ? [...known, `[key]: ${write(additionalProperties)}`] : known;
}

function write(schema: JsonSchema | boolean): string {
  if (typeof schema === 'boolean') return 'unknown';
  if (schema.$ref) return schema.$ref.replace('#/$defs/', '');
  if (schema.const !== undefined) return JSON.stringify(schema.const);
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  if (schema.allOf && !schema.type) return schema.allOf.map(write).join(' & ');
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.map(write).join(' | ');

  switch (schema.type) {
    case 'object':
      return `{${fields(schema).join(', ')}}`;
    case 'array': {
      const items = [schema.items ?? []].flat().map(write).join(', ');
      return `[${items}]${range(schema.minItems, schema.maxItems)}`;
    }
    case 'string':
      return schema.format ?? `string${range(schema.minLength, schema.maxLength)}`;
    default:
      return [schema.type ?? 'unknown'].flat().join(' | ') + range(schema.minimum, schema.maximum);
  }
}

export function inputShape(schema: z.ZodType): string {
  return write(z.toJSONSchema(schema, { io: 'input' }));
}

function withNames(schema: z.ZodType): JsonSchema {
  // Only a nested schema is moved to `$defs`, hence the wrapper.
  return z.toJSONSchema(z.object({ schema }), { metadata: names, unrepresentable: 'any' });
}

export function answerShape(schema: z.ZodType): string {
  return write(withNames(schema).properties?.schema ?? true);
}

/** Each name that these answers use, with its shape, in alphabetical order. */
export function namedShapes(answers: z.ZodType[]): [name: string, shape: string][] {
  return Object.entries(withNames(z.union(answers)).$defs ?? {})
    .sort(([one], [other]) => one.localeCompare(other, 'en'))
    .map(([name, schema]) => [name, write(schema)]);
}
