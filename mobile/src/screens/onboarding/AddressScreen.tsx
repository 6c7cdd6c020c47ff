import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressForm } from '../../features/onboarding/AddressForm';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import { Welcome } from '../../features/onboarding/Welcome';
import type { OnboardingProps } from '../../navigation/routes';

export function AddressScreen({ navigation }: OnboardingProps<'Address'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingCard
      hero={<Welcome />}
      title={t('onboarding.address.title')}
      lead={t('onboarding.address.lead')}
    >
      <AddressForm onSent={(address) => navigation.navigate('Code', { address })} />
    </OnboardingCard>
  );
}
