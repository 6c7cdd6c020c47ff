import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Screen } from '../../components/Screen';
import { OnDark } from '../../theme/OnDark';

/** A screen that is mostly picture, and so stays dark whatever the app's appearance. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <OnDark>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen>{children}</Screen>
    </OnDark>
  );
}
