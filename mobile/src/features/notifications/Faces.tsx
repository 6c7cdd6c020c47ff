import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { makeStyles } from '../../theme/makeStyles';

/** One avatar, or two that overlap in the same room. */
export function Faces({ front, behind }: { front: Person; behind?: Person }): ReactElement {
  const styles = useStyles();
  if (!behind) return <Avatar name={front.displayName} url={front.avatarUrl} size="lg" />;
  return (
    <View style={styles.pair}>
      <Avatar name={behind.displayName} url={behind.avatarUrl} size="sm" />
      <View style={styles.front}>
        <Avatar name={front.displayName} url={front.avatarUrl} size="sm" />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  pair: { width: sizes.avatar.lg, height: sizes.avatar.lg },
  front: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
