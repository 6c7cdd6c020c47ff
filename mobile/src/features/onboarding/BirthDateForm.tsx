import { ageOn, limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formError, useFormError } from '../../api/useFormError';
import { useToday } from '../../api/useToday';
import { Button } from '../../components/Button';
import { FieldBox } from '../../components/FieldBox';
import { FieldFrame } from '../../components/FieldFrame';
import { useDevice } from '../../device/DeviceContext';
import { useSignUpForm } from './SignUpForm';

interface Props {
  onOldEnough(): void;
  /** The server would refuse too. Saying so now means that a child is never asked for a name. */
  onTooYoung(): void;
}

export function BirthDateForm({ onOldEnough, onTooYoung }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const { DatePicker } = useDevice();
  const today = useToday();
  const form = useSignUpForm();
  const { field, fieldState } = useController({ control: form.control, name: 'birthDate' });
  const label = t('onboarding.birthDate.label');

  async function submit(): Promise<void> {
    const age = ageOn(today, field.value);
    if (!(await form.trigger('birthDate'))) return;
    if (age < 0) form.setError('birthDate', formError('refusals.birth_date_invalid'));
    else if (age < limits.minimumAge) onTooYoung();
    else onOldEnough();
  }

  return (
    <>
      <FieldFrame label={label} error={wordsFor(fieldState.error)}>
        <FieldBox invalid={fieldState.invalid}>
          <DatePicker
            label={label}
            value={field.value || null}
            today={today}
            latest={today}
            onChange={(date) => {
              form.clearErrors('birthDate');
              field.onChange(date);
            }}
          />
        </FieldBox>
      </FieldFrame>
      <Button label={t('common.continue')} onPress={submit} />
    </>
  );
}
