import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastProvider } from '../../../components/ToastProvider';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { isOver } from '../state/callView';
import { useSwitchboard } from '../useSwitchboard';
import { CallScreen } from './CallScreen';

/** Puts the call above every screen and sheet, dark in either theme. */
export function CallOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const switchboard = useSwitchboard();
  const view = useSyncExternalStore(switchboard.subscribe, switchboard.view);
  if (!view) return null;

  const screen = (
    <ThemeProvider appearance="dark">
      <ToastProvider>
        <CallScreen view={view} />
      </ToastProvider>
    </ThemeProvider>
  );

  // iOS presents no modal while another, such as a sheet, is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={t('calls.with', { name: view.person.displayName })}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => isOver(view) && switchboard.dismiss()}
    >
      {screen}
    </Modal>
  );
}
