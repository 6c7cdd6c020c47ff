import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { isRefusalCode } from '@meanwhile/contract';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by one of the contract's schemas, so that it refuses as the server would. */
export function useZodForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  options?: Omit<UseFormProps<NoInfer<Values>, unknown, NoInfer<Parsed>>, 'resolver'>,
): UseFormReturn<Values, unknown, Parsed> {
  const resolver = standardSchemaResolver<Values, unknown, Parsed>({
    '~standard': {
      version: 1,
      vendor: 'meanwhile',
      validate(values) {
        const result = schema.safeParse(values);
        if (result.success) return { value: result.data };
        const issues = result.error.issues.map(({ path, message }) => ({
          path,
          message: `refusals.${isRefusalCode(message) ? message : 'invalid_value'}`,
        }));
        return { issues };
      },
    },
  });

  return useForm({ ...options, resolver });
}
