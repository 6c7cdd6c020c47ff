import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { updateMe } from '../../session/sessionThunks';

export function ConfirmAgeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [isSaving, startSaving] = useTransition();
  const [reason, setReason] = useState<string>();

  const confirm = (): Promise<void> =>
    dispatch(updateMe({ isAdultConfirmed: true })).then(onClose, (error: unknown) =>
      setReason(reasonFor(error)),
    );

  return (
    <ConfirmSheet
      visible
      title={t('posts.restricted.confirmTitle')}
      message={t('posts.restricted.confirmMessage')}
      confirmLabel={t('posts.restricted.confirm')}
      loading={isSaving}
      error={reason}
      onConfirm={() => startSaving(confirm)}
      onClose={onClose}
    />
  );
}
