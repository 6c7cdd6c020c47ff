import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is on top, with the app in front. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return isFocused && isActive;
}
