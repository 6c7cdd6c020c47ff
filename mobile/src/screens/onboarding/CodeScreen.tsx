import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { CodeForm } from '../../features/onboarding/CodeForm';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import type { OnboardingProps } from '../../navigation/routes';

export function CodeScreen({ navigation, route }: OnboardingProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { address, isRenewal } = route.params;

  function goOnToSignUp(signUpToken: string): void {
    if (!isRenewal) return navigation.replace('BirthDate', { address, signUpToken });
    navigation.popTo('Name', { address, signUpToken });
    toast.show(t('onboarding.code.renewed'));
  }

  return (
    <OnboardingCard
      title={t(isRenewal ? 'onboarding.code.renewalTitle' : 'onboarding.code.title')}
      lead={
        <>
          {t(isRenewal ? 'onboarding.code.renewalLead' : 'onboarding.code.lead')}
          {'\n'}
          <Text variant="label">{address}</Text>
        </>
      }
      onBack={navigation.goBack}
    >
      <CodeForm
        address={address}
        onNewAddress={goOnToSignUp}
        onChangeAddress={navigation.popToTop}
      />
    </OnboardingCard>
  );
}
