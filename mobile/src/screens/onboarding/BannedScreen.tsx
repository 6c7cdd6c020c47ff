import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import { banNotice } from '../../features/session/banNotice';
import { ContactRow } from '../../features/settings/ContactRow';

export function BannedScreen({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OnboardingCard title={t('moderation.banned.title')} lead={t('moderation.banned.lead')}>
      {reason ? (
        <FieldFrame label={t('moderation.banned.reason')}>
          <Notice tone="danger" message={reason} />
        </FieldFrame>
      ) : null}
      <Text variant="small" tone="muted" align="center">
        {t('moderation.banned.effect')}
      </Text>
      <ContactRow title={t('moderation.banned.appeal')} />
      <Button
        label={t('moderation.banned.leave')}
        variant="secondary"
        onPress={() => dispatch(banNotice.actions.read())}
      />
    </OnboardingCard>
  );
}
