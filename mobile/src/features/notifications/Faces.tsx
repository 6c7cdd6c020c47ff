import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { makeStyles } from '../../theme/makeStyles';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

const WIDE = { alone: 'lg', paired: 'sm' } as const;
const NARROW = { alone: 'md', paired: 'xs' } as const;

/** One avatar, or two that overlap in the same room. */
export function Faces({ front, behind }: { front: Person; behind?: Person }): ReactElement {
  const styles = useStyles();
  const { alone, paired } = useIsNarrow() ? NARROW : WIDE;
  if (!behind) return <Avatar name={front.displayName} url={front.avatarUrl} size={alone} />;
  return (
    <View style={{ width: sizes.avatar[alone], height: sizes.avatar[alone] }}>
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
