import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useFormError } from '../../api/useFormError';
import { Notice } from '../../components/Notice';

/** Why a form did not go through, when none of its fields is at fault. */
export function FormFailure({ error }: { error: FieldErrors['root'] }): ReactElement | null {
  const wordsFor = useFormError();
  const message = wordsFor(error);
  return message ? <Notice tone="danger" message={message} /> : null;
}
