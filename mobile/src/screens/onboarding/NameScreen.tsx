import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '../../features/onboarding/NameForm';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import { RulesConsent } from '../../features/settings/RulesConsent';
import type { OnboardingProps } from '../../navigation/routes';

export function NameScreen({ navigation, route }: OnboardingProps<'Name'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingCard
      step="name"
      title={t('onboarding.name.title')}
      lead={t('onboarding.name.lead')}
      onBack={navigation.goBack}
    >
      <NameForm
        {...route.params}
        onTooYoung={() => navigation.replace('TooYoung')}
        onBirthDateRefused={navigation.goBack}
        onCodeNeeded={() =>
          navigation.navigate('Code', { address: route.params.address, isRenewal: true })
        }
      />
      <RulesConsent onRead={() => navigation.navigate('Rules')} />
    </OnboardingCard>
  );
}
