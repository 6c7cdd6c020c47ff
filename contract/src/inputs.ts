import { z } from 'zod';
import { isRefusalCode, Refusal, type RefusalCode } from './refusals';
import { storable } from './storable';

/** Gives a check its reason, so that a form and the server refuse in the same words. */
export function because(code: RefusalCode): { error: RefusalCode } {
  return { error: code };
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { path, message } = result.error.issues[0] ?? { path: [], message: 'invalid_value' };
  const field = path.join('.') || undefined;
  if (isRefusalCode(message)) throw new Refusal(message, { field });
  throw new Refusal('invalid_value', { field, message: field ? `${field}: ${message}` : message });
}

/** Text as a person types or pastes it. */
export function typedText(maxLength: number, tooLong: RefusalCode = 'text_too_long'): z.ZodString {
  return z.string().overwrite(storable).trim().max(maxLength, because(tooLong));
}

export const id = z.guid().toLowerCase();
// PostgreSQL has no year 0, and reads only so many decimals.
export const instant = z.iso
  .datetime()
  .regex(/^[1-9]/)
  .max(30);

/** From widest to narrowest. Also says how close one person is to another. */
export const audience = z.enum(['public', 'followers', 'close_friends']);
export type Audience = z.infer<typeof audience>;
