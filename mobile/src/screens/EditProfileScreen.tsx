import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../api/OnlineButton';
import { useFormError } from '../api/useFormError';
import { useFormRefusal } from '../api/useFormRefusal';
import { useAppDispatch } from '../app/hooks';
import { DiscardSheet } from '../components/DiscardSheet';
import { FormNotice } from '../components/FormNotice';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { useToast } from '../components/useToast';
import { PhotoEditor } from '../features/profile/PhotoEditor';
import { ProfileFields } from '../features/profile/ProfileFields';
import { useProfileForm } from '../features/profile/useProfileForm';
import { updateMe } from '../features/session/sessionThunks';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useProfileForm();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const refusal = wordsFor(errors.root);
  const showRefusal = useFormRefusal(form);
  const { sheet, leaveSaved } = useDiscardGuard(isDirty);

  function finish(): void {
    toast.show(t('profile.edit.saved'));
    leaveSaved();
  }

  const save = form.handleSubmit((changes) =>
    dispatch(updateMe(changes)).then(finish, showRefusal),
  );

  return (
    <FormScreen
      header={<Header title={t('profile.edit.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <FormNotice refusal={refusal} />
          <OnlineButton label={t('common.save')} loading={isSubmitting} onPress={save} />
        </>
      }
    >
      <PhotoEditor />
      <ProfileFields control={form.control} />
      <DiscardSheet {...sheet} />
    </FormScreen>
  );
}
