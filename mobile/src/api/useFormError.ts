import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that puts a form's error into words. Its `message` is the key of a text, or
 * the server's own words for a refusal that is newer than the app.
 */
export function useFormError(): (error?: { message?: string }) => string | undefined {
  const { t } = useTranslation();
  return (error) => error?.message && t(error.message, { defaultValue: error.message });
}

/** What to give `form.setError`. */
export function formError(key: ParseKeys): { message: string } {
  return { message: key };
}
