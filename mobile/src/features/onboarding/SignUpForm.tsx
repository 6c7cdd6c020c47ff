import { routes } from '@meanwhile/contract';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../api/useZodForm';

const details = routes.signUp.body.pick({ birthDate: true, displayName: true, handle: true });
export type SignUpDetails = z.infer<typeof details>;

/** One form above all the steps, so that going back, or needing a new code, loses nothing. */
export function SignUpForm({ children }: { children: ReactNode }): ReactElement {
  const form = useZodForm(details, {
    defaultValues: { birthDate: '', displayName: '', handle: '' },
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}

export const useSignUpForm = useFormContext<SignUpDetails>;
