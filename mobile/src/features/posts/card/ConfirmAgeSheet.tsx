import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useWording } from '../../../i18n/useWording';
import { updateMe } from '../../session/sessionThunks';

export function ConfirmAgeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSaving, startSaving] = useTransition();
  const [reason, setReason] = useWording();

  const confirm = (): Promise<void> =>
    dispatch(updateMe({ isAdultConfirmed: true })).then(onClose, (error: unknown) =>
      setReason(reasonOf(error)),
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
