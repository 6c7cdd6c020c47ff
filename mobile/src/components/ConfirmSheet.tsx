import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  error,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
