import { useOptimistic, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { FieldFrame } from '../../components/FieldFrame';
import { ToggleCard } from '../../components/ToggleCard';
import { useWording } from '../../i18n/useWording';
import { updateMe } from '../session/sessionThunks';
import { useIsAdult } from '../session/useIsAdult';
import { useMe } from '../session/useMe';

/** Draws nothing for someone under 18. */
export function AdultToggle(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const isAdult = useIsAdult();
  const [isOn, showAs] = useOptimistic(me.isAdultConfirmed);
  const [isSaving, startSaving] = useTransition();
  const [reason, setReason] = useWording();

  function save(isAdultConfirmed: boolean): void {
    if (isSaving) return;
    setReason(undefined);
    startSaving(async () => {
      showAs(isAdultConfirmed);
      await dispatch(updateMe({ isAdultConfirmed })).catch((error) => setReason(reasonOf(error)));
    });
  }

  if (!isAdult) return null;
  return (
    <FieldFrame error={reason}>
      <ToggleCard
        title={t('onboarding.photo.adultTitle')}
        subtitle={t('onboarding.photo.adultSubtitle')}
        value={isOn}
        onValueChange={save}
      />
    </FieldFrame>
  );
}
