import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import type { Tone } from '../theme/tones';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { useButtonFills, type ButtonVariant } from './useButtonFills';

const tones: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'default',
  ghost: 'muted',
  danger: 'danger',
};

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  icon: Glyph;
  /** Read aloud in place of the icon. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  iconSize?: 'md' | 'lg';
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  tone = tones[variant],
  iconSize,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const fills = useButtonFills();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, fills[variant], style]}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, sizes }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
