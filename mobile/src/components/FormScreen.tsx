import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { spacing, type Space } from '../theme/tokens';
import { Screen } from './Screen';
import { Stack } from './Stack';

interface Props {
  header?: ReactNode;
  /** Pinned to the bottom, and lifted with the keyboard. */
  footer?: ReactNode;
  /** Centres content that is shorter than the screen. */
  centered?: boolean;
  gap?: Space;
  children: ReactNode;
}

/** A screen that scrolls within the gutters and keeps the focused field above the keyboard. */
export function FormScreen({
  header,
  footer,
  centered,
  gap = 'lg',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxl + spacing.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, { gap: spacing[gap] }, centered && styles.centered]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Stack
            gap="sm"
            gutter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.gutter },
  centered: { justifyContent: 'center' },
  footer: { paddingVertical: spacing.md, backgroundColor: colors.background },
}));
