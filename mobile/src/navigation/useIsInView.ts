import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSwitchboard } from '../features/calls/useSwitchboard';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is on top, with the app in front and no call over it. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const switchboard = useSwitchboard();
  const hasCall = useSyncExternalStore(switchboard.subscribe, () => Boolean(switchboard.view()));
  return isFocused && isActive && !hasCall;
}
