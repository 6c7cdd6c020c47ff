import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../../api/useZodForm';
import { useAppSelector } from '../../../app/hooks';
import { identityForm } from '../forms';
import { IdentityEditor } from '../IdentityEditor';
import { useSaveAgent } from '../useSaveAgent';
import { selectSetupProgress } from './setupSlice';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { useKeepTyped } from './useKeepTyped';

export function NameStep({ agent, onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { name = agent.name, persona = agent.persona } = useAppSelector(selectSetupProgress);
  const form = useZodForm(identityForm, { defaultValues: { name, persona } });
  const { save, isSaving, failure } = useSaveAgent(form, onDone);
  useKeepTyped(form.subscribe);

  return (
    <StepScreen
      step="name"
      action={{ label: t('common.continue'), loading: isSaving, onPress: save }}
      failure={failure}
    >
      <IdentityEditor control={form.control} />
    </StepScreen>
  );
}
