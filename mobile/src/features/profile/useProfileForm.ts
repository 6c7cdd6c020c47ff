import { accountFields } from '@meanwhile/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '../../api/useZodForm';
import { useMe } from '../session/useMe';

const profileForm = z.object(accountFields).pick({ displayName: true, handle: true, bio: true });

export type ProfileForm = UseFormReturn<z.infer<typeof profileForm>, unknown>;

export function useProfileForm(): ProfileForm {
  const { displayName, handle, bio } = useMe();
  return useZodForm(profileForm, { defaultValues: { displayName, handle, bio } });
}
