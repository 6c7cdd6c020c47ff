import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { Button } from '../../components/Button';
import { AdultToggle } from '../../features/onboarding/AdultToggle';
import { GlowingAvatar } from '../../features/onboarding/GlowingAvatar';
import { OnboardingCard } from '../../features/onboarding/OnboardingCard';
import { PhotoButtons } from '../../features/session/PhotoButtons';
import { welcomeMovedTo } from '../../features/session/sessionSlice';
import { useAvatarUpload } from '../../features/session/useAvatarUpload';
import { useMe } from '../../features/session/useMe';

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const upload = useAvatarUpload();
  return (
    <OnboardingCard
      step="photo"
      hero={<GlowingAvatar person={me} />}
      title={t('onboarding.photo.title')}
      lead={t('onboarding.photo.lead')}
    >
      <PhotoButtons upload={upload} />
      <AdultToggle />
      <Button
        label={t(me.avatarUrl ? 'common.continue' : 'onboarding.photo.skip')}
        disabled={upload.progress !== null}
        onPress={() => dispatch(welcomeMovedTo('agentSetup'))}
      />
    </OnboardingCard>
  );
}
