import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon, type Glyph } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '../../theme/tokens';

const FACE = sizes.storyRing - spacing.sm - spacing.xxs;

interface Props {
  /** Read aloud. */
  label: string;
  caption: string;
  person?: Person;
  /** A badge on the person's face, or the whole face if there is none. */
  icon?: Glyph;
  isUnseen?: boolean;
  onPress(): void;
}

export function StoryRing({
  label,
  caption,
  person,
  icon,
  isUnseen,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.item}>
      <Stack align="center" justify="center" style={[styles.ring, isUnseen && styles.unseen]}>
        {person && <Avatar name={person.displayName} url={person.avatarUrl} size={FACE} />}
        {icon && (
          <View style={person ? styles.badge : styles.face}>
            <Icon icon={icon} size={person ? 'xs' : 'lg'} tone={person ? 'onAccent' : 'accent'} />
          </View>
        )}
      </Stack>
      <Text
        variant="caption"
        tone={isUnseen ? 'default' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {caption}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  item: { width: sizes.storyRing, alignItems: 'center', gap: spacing.xs },
  ring: {
    width: sizes.storyRing,
    height: sizes.storyRing,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.track,
  },
  unseen: { borderColor: colors.accentText },
  face: {
    padding: (FACE - sizes.icon.lg) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
