import { useOptimistic, useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { FieldFrame } from '../../components/FieldFrame';
import { ToggleCard } from '../../components/ToggleCard';
import { updateMe } from '../session/sessionThunks';
import { useIsAdult } from '../session/useIsAdult';
import { useMe } from '../session/useMe';

/** Draws nothing for someone under 18. */
export function AdultToggle(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const me = useMe();
  const isAdult = useIsAdult();
  const [isOn, showAs] = useOptimistic(me.isAdultConfirmed);
  const [isSaving, startSaving] = useTransition();
  const [reason, setReason] = useState<string>();

  function save(isAdultConfirmed: boolean): void {
    if (isSaving) return;
    setReason(undefined);
    startSaving(async () => {
      showAs(isAdultConfirmed);
      await dispatch(updateMe({ isAdultConfirmed })).catch((error) => setReason(reasonFor(error)));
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
