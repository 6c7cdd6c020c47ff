import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RefusedWishes } from '../api/wishes/RefusedWishes';
import { ToastProvider } from '../components/ToastProvider';
import type { Device } from '../device/device';
import { DeviceContext } from '../device/DeviceContext';
import { selectMe } from '../features/session/sessionSlice';
import { RecoveredPurchases } from '../features/wallet/RecoveredPurchases';
import { i18n } from '../i18n/i18n';
import { useInterfaceLanguage } from '../i18n/useInterfaceLanguage';
import { Navigation } from '../navigation/Navigation';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { useAppSelector } from './hooks';
import { selectAppearance } from './preferencesSlice';
import { StoreProvider } from './StoreProvider';

interface Props {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: Props): ReactElement {
  // The launch and crash screens show before any account is known.
  useInterfaceLanguage();
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary>
                <StoreProvider serverUrl={serverUrl}>
                  <ThemedApp />
                </StoreProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DeviceContext>
  );
}

function ThemedApp(): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  useInterfaceLanguage(useAppSelector((state) => selectMe(state)?.language));
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>
        <Navigation />
        <RefusedWishes />
        <RecoveredPurchases />
      </ToastProvider>
    </ThemeProvider>
  );
}
