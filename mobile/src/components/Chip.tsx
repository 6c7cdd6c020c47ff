import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  icon?: Glyph;
  /** Set on a chip that is a choice, and left out of one that is an action. */
  selected?: boolean;
  compact?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  selected,
  compact,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      {...rest}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Row style={[styles.chip, compact && styles.compact, selected && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" tone={selected ? 'accent' : 'muted'} />}
        <Text variant="label">{label}</Text>
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    borderWidth: sizes.hairline,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  compact: {
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
}));
