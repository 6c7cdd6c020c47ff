import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { makeStyles } from '../../theme/makeStyles';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

/** Any larger, and the front face would cover the initials of the one behind. */
const PAIRED_SCALE = 0.58;

/** One avatar, or two that overlap in the same room. */
export function Faces({ front, behind }: { front: Person; behind?: Person }): ReactElement {
  const styles = useStyles();
  const alone = sizes.avatar[useIsNarrow() ? 'md' : 'lg'];
  const paired = Math.round(alone * PAIRED_SCALE);
  if (!behind) return <Avatar name={front.displayName} url={front.avatarUrl} size={alone} />;
  return (
    <View style={{ width: alone, height: alone }}>
      <Avatar name={behind.displayName} url={behind.avatarUrl} size={paired} />
      <View style={styles.front}>
        <Avatar name={front.displayName} url={front.avatarUrl} size={paired} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  front: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
