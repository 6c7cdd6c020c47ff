import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthDateForm } from '../../features/onboarding/BirthDateForm';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import type { OnboardingProps } from '../../navigation/routes';

export function BirthDateScreen({ navigation, route }: OnboardingProps<'BirthDate'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingCard
      step="birthDate"
      title={t('onboarding.birthDate.title')}
      lead={t('onboarding.birthDate.lead')}
      onBack={navigation.goBack}
    >
      <BirthDateForm
        onOldEnough={() => navigation.navigate('Name', route.params)}
        onTooYoung={() => navigation.navigate('TooYoung')}
      />
    </OnboardingCard>
  );
}
