import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import { useSignUpForm } from '../../features/onboarding/SignUpForm';
import type { OnboardingProps } from '../../navigation/routes';

export function TooYoungScreen({ navigation }: OnboardingProps<'TooYoung'>): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpForm();

  function startOver(): void {
    form.reset();
    navigation.reset({ routes: [{ name: 'Address' }] });
  }

  return (
    <OnboardingCard
      title={t('onboarding.tooYoung.title')}
      lead={t('onboarding.tooYoung.lead')}
      onBack={navigation.goBack}
    >
      <Notice message={t('refusals.under_age')} />
      <Text variant="small" tone="muted" align="center">
        {t('onboarding.tooYoung.noAccount')}
      </Text>
      <Button label={t('onboarding.tooYoung.startOver')} variant="secondary" onPress={startOver} />
    </OnboardingCard>
  );
}
