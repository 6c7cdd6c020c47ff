import type { ReactElement } from 'react';
import { Icon, type Glyph } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/tokens';

interface Props {
  icon: Glyph;
  label: string;
  /** What has been chosen with it, shown in place of its label. */
  choice?: string | null;
  onPress(): void;
}

export function ToolButton({ icon, label, choice, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={choice ? `${label}, ${choice}` : label}
      onPress={onPress}
      style={[styles.button, Boolean(choice) && styles.used]}
    >
      <Icon icon={icon} tone={choice ? 'accent' : 'default'} />
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {choice ?? label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  used: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
}));
