import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { toneColors, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useButtonFills, type ButtonVariant } from './useButtonFills';

const tones: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'default',
  ghost: 'accent',
  danger: 'danger',
};

/** What a component needs to offer one button. */
export interface Action {
  label: string;
  icon?: Glyph;
  onPress(): void;
}

interface Props extends Action, Omit<TappableProps, 'children' | 'onPress'> {
  variant?: ButtonVariant;
  compact?: boolean;
  /** Shows progress in place of the label, and ignores presses. */
  loading?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  loading,
  grow,
  disabled,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const fills = useButtonFills();
  const { colors } = useTheme();
  const tone = tones[variant];
  return (
    <Tappable
      aria-label={label}
      {...rest}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, fills[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      <Row style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon icon={icon} size={compact ? 'sm' : 'md'} tone={tone} />}
        <Text variant={compact ? 'label' : 'strong'} tone={tone} align="center">
          {label}
        </Text>
      </Row>
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={colors[toneColors[tone]]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: spacing.lg },
  grow: { flex: 1, paddingHorizontal: spacing.sm },
  content: { justifyContent: 'center', gap: spacing.xs + spacing.xxs },
  hidden: { opacity: 0 },
}));
