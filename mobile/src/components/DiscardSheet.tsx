import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  visible: boolean;
  onDiscard(): void;
  onKeep(): void;
}

export function DiscardSheet({ visible, onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
