import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Space } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** Keeps the screen's gutter on both sides. */
  gutter?: boolean;
}

export function Stack({
  gap,
  align,
  justify,
  grow,
  gutter,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        gutter && styles.gutter,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
});
