import UserRound from 'lucide-react-native/icons/user-round';
import { memo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import type { AvatarSize } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { initialsOf } from './initials';
import { tintFor } from './tintFor';

const INITIALS_SCALE = 0.35;
const SMALLEST_INITIALS = 11;

interface Props {
  name: string;
  url?: string | null;
  size?: AvatarSize | number;
  /** The mint ring that marks a Digital Self. */
  ring?: boolean;
}

/** Hidden from screen readers, since the name is always written beside it. */
export const Avatar = memo(function Avatar({ name, url, size = 'md', ring }: Props): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const diameter = typeof size === 'number' ? size : sizes.avatar[size];
  const initials = initialsOf(name);
  const fontSize = Math.max(diameter * INITIALS_SCALE, SMALLEST_INITIALS);

  return (
    <View aria-hidden style={[{ width: diameter, height: diameter }, ring && styles.ring]}>
      <View style={[styles.face, { backgroundColor: tintFor(name, colors.avatarTints) }]}>
        {url && url !== failedUrl ? (
          <Image
            source={{ uri: url }}
            onError={() => setFailedUrl(url)}
            style={StyleSheet.absoluteFill}
          />
        ) : initials ? (
          <Text allowFontScaling={false} style={[styles.initials, { fontSize }]}>
            {initials}
          </Text>
        ) : (
          <UserRound size={diameter / 2} color={colors.onAvatar} strokeWidth={sizes.iconStroke} />
        )}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, fonts, radius, spacing }) => ({
  ring: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderRadius: radius.pill,
    borderColor: colors.self,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  initials: { color: colors.onAvatar, fontFamily: fonts.extraBold },
}));
