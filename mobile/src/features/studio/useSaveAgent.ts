import type { AgentChanges } from '@meanwhile/contract';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormError } from '../../api/useFormError';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useUpdateMyAgentMutation } from '../self/agentApi';

export type AgentForm<Values extends FieldValues, Changes extends AgentChanges> = UseFormReturn<
  Values,
  unknown,
  Changes
>;

interface Saving {
  save(): Promise<void>;
  isSaving: boolean;
  /** A reason that belongs beside no field. */
  failure?: string;
}

export function useSaveAgent<Values extends FieldValues, Changes extends AgentChanges>(
  form: AgentForm<Values, Changes>,
  onSaved: () => void,
): Saving {
  const [update] = useUpdateMyAgentMutation();
  const showRefusal = useFormRefusal<Values>(form);
  const wordsFor = useFormError();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return {
    save: form.handleSubmit((changes) => update(changes).unwrap().then(onSaved, showRefusal)),
    isSaving: isSubmitting,
    failure: wordsFor(errors.root),
  };
}
