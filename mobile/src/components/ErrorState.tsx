import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/useIsOnline';
import { EmptyState } from './EmptyState';

interface Props {
  reason: string;
  retrying?: boolean;
  onRetry(): void;
}

export function ErrorState({ reason, retrying, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CloudAlert : WifiOff}
      tone="danger"
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={reason}
      action={{ label: t('common.tryAgain'), loading: retrying, onPress: onRetry }}
    />
  );
}
