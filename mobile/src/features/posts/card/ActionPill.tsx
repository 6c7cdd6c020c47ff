import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { GlyphProps } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../i18n/numbers';
import { makeStyles } from '../../../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/tokens';
import { toneColors, toneFills, type Tone } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  icon: ComponentType<GlyphProps & { fill?: string }>;
  label: string;
  count?: number;
  /** Set on a reaction, and left out of a plain action. */
  isOn?: boolean;
  onTone?: Tone;
  /** Fills the icon while it is on. */
  isSolid?: boolean;
  /** Draws no pill behind the icon. */
  isBare?: boolean;
  /** For a rail: a larger icon, with no pill and the count beneath. */
  isUpright?: boolean;
  onPress(): void;
}

export function ActionPill({
  icon: Shape,
  label,
  count,
  isOn,
  onTone = 'accent',
  isSolid,
  isBare,
  isUpright,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const isNarrow = useWindowDimensions().width <= sizes.narrowScreen;
  const offTone = isBare ? 'muted' : 'default';
  const tone = isOn ? onTone : offTone;
  const color = colors[toneColors[tone]];
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-label={count ? t('posts.counted', { label, value: count }) : label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        justify="center"
        style={
          isUpright
            ? styles.upright
            : [
                styles.pill,
                isNarrow && styles.narrow,
                !isBare && { backgroundColor: colors[toneFills[tone]] },
              ]
        }
      >
        <Shape
          size={sizes.icon[isUpright ? 'lg' : 'md']}
          color={color}
          fill={isOn && isSolid ? color : 'none'}
          strokeWidth={sizes.iconStroke}
        />
        {count ? (
          <Text
            variant={isUpright ? 'tag' : 'label'}
            tone={isUpright ? 'default' : tone}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {formatCount(count, t)}
          </Text>
        ) : null}
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, sizes, spacing }) => ({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  upright: { flexDirection: 'column', gap: spacing.xxs, paddingVertical: spacing.sm },
  pill: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  narrow: { gap: spacing.xs, paddingHorizontal: spacing.sm },
}));
