import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  reason: string;
  retrying?: boolean;
  onRetry(): void;
}

export function ErrorState({ title, reason, retrying, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={reason}
      action={{ label: t('common.tryAgain'), loading: retrying, onPress: onRetry }}
    />
  );
}
