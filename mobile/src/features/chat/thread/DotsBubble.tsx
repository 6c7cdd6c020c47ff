import { View } from 'react-native';
import type { ReactElement } from 'react';
import { TypingDots } from '../../../components/TypingDots';
import { makeStyles } from '../../../theme/makeStyles';
import { useBubbleStyles } from './useBubbleStyles';

export function DotsBubble({ label, byAgent }: { label: string; byAgent?: boolean }): ReactElement {
  const styles = useStyles();
  const looks = useBubbleStyles();
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[looks.bubble, looks.theirs, byAgent && looks.byAgent, styles.dots]}
    >
      <TypingDots tone={byAgent ? 'self' : 'muted'} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  dots: { marginTop: spacing.sm, paddingVertical: spacing.lg },
}));
