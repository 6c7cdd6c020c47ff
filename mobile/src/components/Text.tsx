import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import type { TextVariant } from '../theme/tokens';
import { toneColors, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { isRightToLeft } from './textDirection';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color: colors[toneColors[tone]] },
        typeof children === 'string' && isRightToLeft(children) && styles.rightToLeft,
        align && { textAlign: align },
        style,
      ]}
    >
      {children}
    </NativeText>
  );
}

const useStyles = makeStyles(({ typography }) => ({
  ...typography,
  text: { flexShrink: 1, maxWidth: '100%' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
}));
