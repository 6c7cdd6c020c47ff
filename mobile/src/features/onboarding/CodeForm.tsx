import { limits, routes } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormError } from '../../api/useFormError';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { CodeBoxes } from '../../components/CodeBoxes';
import { Stack } from '../../components/Stack';
import { FormFailure } from './FormFailure';
import { submitCode } from './onboardingThunks';
import { ResendButton } from './ResendButton';

const schema = routes.signIn.body.pick({ code: true });

interface Props {
  address: string;
  onNewAddress(signUpToken: string): void;
  onChangeAddress(): void;
}

export function CodeForm({ address, onNewAddress, onChangeAddress }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const showRefusal = useFormRefusal(form, 'code');

  const submit = form.handleSubmit(async ({ code }) => {
    const signUpToken = await dispatch(submitCode(address, code)).catch(showRefusal);
    if (signUpToken) onNewAddress(signUpToken);
  });

  return (
    <>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeBoxes
            ref={field.ref}
            label={t('onboarding.code.label')}
            length={limits.codeLength}
            value={field.value}
            error={wordsFor(fieldState.error)}
            autoFocus
            onChangeText={(code) => {
              form.clearErrors();
              field.onChange(code);
            }}
            onComplete={() => submit()}
          />
        )}
      />
      <FormFailure error={form.formState.errors.root} />
      <Button label={t('common.continue')} loading={form.formState.isSubmitting} onPress={submit} />
      <Stack>
        <ResendButton address={address} onSent={() => form.reset()} onFailed={showRefusal} />
        <Button
          label={t('onboarding.code.changeAddress')}
          variant="ghost"
          compact
          onPress={onChangeAddress}
        />
      </Stack>
    </>
  );
}
