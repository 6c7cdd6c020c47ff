import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../api/failure';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import type { ProvenAddress } from '../../navigation/routes';
import { FormFailure } from './FormFailure';
import { requestCode, signUp } from './onboardingThunks';
import { useSignUpForm } from './SignUpForm';

interface Props extends ProvenAddress {
  onTooYoung(): void;
  onBirthDateRefused(): void;
  /** The sign-up token ran out, and a new code has been sent. */
  onCodeNeeded(): void;
}

export function NameForm({ address, signUpToken, ...exits }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSignUpForm();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const showRefusal = useFormRefusal(form);

  async function recover(error: unknown): Promise<void> {
    const { code, field } = toFailure(error);
    if (code === 'under_age') return exits.onTooYoung();
    if (field === 'signUpToken') {
      return dispatch(requestCode(address)).then(exits.onCodeNeeded, showRefusal);
    }
    showRefusal(error);
    if (field === 'birthDate') exits.onBirthDateRefused();
  }

  const submit = form.handleSubmit((details) =>
    dispatch(signUp(signUpToken, details)).catch(recover),
  );

  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('onboarding.name.nameLabel')}
        icon={UserRound}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormField
        control={form.control}
        name="handle"
        label={t('onboarding.name.handleLabel')}
        hint={t('onboarding.name.handleHint')}
        icon={AtSign}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : submit}
      />
      <FormFailure error={errors.root} />
      <Button label={t('onboarding.name.create')} loading={isSubmitting} onPress={submit} />
    </>
  );
}
