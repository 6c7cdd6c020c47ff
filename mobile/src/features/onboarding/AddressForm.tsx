import { routes } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormFailure } from './FormFailure';
import { requestCode } from './onboardingThunks';

export function AddressForm({ onSent }: { onSent(address: string): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(routes.requestCode.body, { defaultValues: { address: '' } });
  const showRefusal = useFormRefusal(form, 'address');
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(({ address }) =>
    dispatch(requestCode(address)).then(() => onSent(address), showRefusal),
  );

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t('onboarding.address.label')}
        placeholder={t('onboarding.address.placeholder')}
        hint={t('onboarding.address.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : submit}
      />
      <FormFailure error={errors.root} />
      <Button label={t('onboarding.address.send')} loading={isSubmitting} onPress={submit} />
    </>
  );
}
