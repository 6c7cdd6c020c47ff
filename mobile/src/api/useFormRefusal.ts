import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toFailure } from './failure';
import { useReason } from './useReason';

/**
 * Returns a function that shows a failure beside the field that the server named. Any other goes
 * beside `fallback`, or else to `formState.errors.root`.
 */
export function useFormRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fallback?: FieldPath<Values>,
): (error: unknown) => void {
  const reasonFor = useReason();
  return (error) => {
    const { field } = toFailure(error);
    const isOnForm = field !== undefined && get(form.getValues(), field) !== undefined;
    const place = isOnForm ? (field as FieldPath<Values>) : (fallback ?? 'root');
    form.setError(place, { type: 'server', message: reasonFor(error) }, { shouldFocus: true });
  };
}
