import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSwitchboard } from '../calls/useSwitchboard';

/** Returns a function that stops watching. */
type Watch = (onInterrupted: () => void) => () => void;

/** Watches for whatever takes this screen out of sight: another screen, another app or a call. */
export function useInterruptions(): Watch {
  const navigation = useAppNavigation();
  const switchboard = useSwitchboard();
  return useCallback(
    (onInterrupted) => {
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'background') onInterrupted();
      });
      const stops = [
        () => appState.remove(),
        navigation.addListener('blur', onInterrupted),
        navigation.addListener('beforeRemove', onInterrupted),
        switchboard.subscribe(() => switchboard.view() && onInterrupted()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, switchboard],
  );
}
