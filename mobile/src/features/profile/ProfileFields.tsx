import { limits } from '@meanwhile/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('onboarding.name.nameLabel')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="handle"
        label={t('onboarding.name.handleLabel')}
        hint={t('onboarding.name.handleHint')}
        icon={AtSign}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        multiline
        control={control}
        name="bio"
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        hint={t('profile.edit.bioHint')}
        limit={limits.bioLength}
      />
    </>
  );
}
