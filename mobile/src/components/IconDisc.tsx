import type { ReactElement } from 'react';
import { toneFills, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';

const shapes = {
  sm: { diameter: 32, iconSize: 'sm' },
  md: { diameter: 42, iconSize: 'md' },
  lg: { diameter: 72, iconSize: 'xl' },
} as const;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: keyof typeof shapes;
}

export function IconDisc({ icon, tone = 'default', size = 'md' }: Props): ReactElement {
  const { colors, radius } = useTheme();
  const { diameter, iconSize } = shapes[size];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radius.pill,
        backgroundColor: colors[toneFills[tone]],
      }}
    >
      <Icon icon={icon} size={iconSize} tone={tone} />
    </Stack>
  );
}
