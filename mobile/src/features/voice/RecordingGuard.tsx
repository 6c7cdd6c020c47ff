import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import type { Mic } from './useMicButton';

/** Asks before the screen is left with a recording in hand. */
export function RecordingGuard({ mic }: { mic: Mic }): ReactElement {
  const { t } = useTranslation();
  const { sheet } = useDiscardGuard(mic.meter !== null);
  return (
    <ConfirmSheet
      danger
      visible={sheet.visible}
      title={t('voice.leave.title')}
      message={t('voice.leave.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('voice.leave.keep')}
      onConfirm={sheet.onDiscard}
      onClose={sheet.onKeep}
    />
  );
}
