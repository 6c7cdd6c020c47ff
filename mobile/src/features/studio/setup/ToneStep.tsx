import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../../api/useZodForm';
import { useAppSelector } from '../../../app/hooks';
import { toneForm, toneValuesOf } from '../forms';
import { ToneEditor } from '../ToneEditor';
import { useSaveAgent } from '../useSaveAgent';
import { selectSetupProgress } from './setupSlice';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';
import { useKeepTyped } from './useKeepTyped';

export function ToneStep({ agent, onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { toneSamples } = useAppSelector(selectSetupProgress);
  const form = useZodForm(toneForm, {
    defaultValues: toneSamples ? { toneSamples } : toneValuesOf(agent.toneSamples),
  });
  const { save, isSaving, failure } = useSaveAgent(form, onDone);
  useKeepTyped(form.subscribe);

  return (
    <StepScreen
      step="tone"
      action={{ label: t('common.continue'), loading: isSaving, onPress: save }}
      failure={failure}
    >
      <ToneEditor control={form.control} />
    </StepScreen>
  );
}
