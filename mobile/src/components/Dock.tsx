import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Stack } from './Stack';
import { useToast } from './useToast';

/** Holds a composer and its notices at the bottom of a screen. Toasts rise above it. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const toast = useToast();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      toast.stayAbove(height);
      return () => toast.stayAbove(0);
    }, [height, toast]),
  );

  return (
    <Stack
      gap="sm"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.dock}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
