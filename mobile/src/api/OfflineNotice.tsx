import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../components/Notice';
import { useIsOnline } from './useIsOnline';

interface Props {
  /** What being offline means on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing while online. */
export function OfflineNotice({ message, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice tone="warning" icon={WifiOff} message={message ?? t('common.offline')} style={style} />
  );
}
