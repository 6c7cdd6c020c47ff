import type { ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';

const LINES_SHOWN = 6;

/** Quotes a message that is waiting for an answer. */
export function IncomingBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.bubble}>
      <Text numberOfLines={LINES_SHOWN}>{text}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.bubble,
    borderBottomLeftRadius: radius.tail,
    backgroundColor: colors.raised,
  },
}));
