import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toFailure } from './failure';
import { reasonKey, serverWords } from './useReason';

/**
 * Returns a function that shows a failure beside the field that the server named. Any other goes
 * beside `fallback` if the server answered, or else to `formState.errors.root`.
 */
export function useFormRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fallback?: FieldPath<Values>,
): (error: unknown) => void {
  return (error) => {
    const failure = toFailure(error);
    const { code, field } = failure;
    const isOnForm = field !== undefined && get(form.getValues(), field) !== undefined;
    const suspect = code === 'unreachable' ? undefined : fallback;
    const place = isOnForm ? (field as FieldPath<Values>) : (suspect ?? 'root');
    const message = serverWords(failure) ?? reasonKey(failure);
    form.setError(place, { type: 'server', message }, { shouldFocus: true });
  };
}
