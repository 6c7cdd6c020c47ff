import type { Silence } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAgo } from '../../../i18n/useAgo';
import { makeStyles } from '../../../theme/makeStyles';
import { SilenceReason } from './SilenceReason';
import type { ThreadEntry } from './threadEntry';
import { useOpenThread } from './useOpenThread';

interface Props {
  entry: ThreadEntry;
  silence: Silence;
}

export function SilenceLine({ entry, silence }: Props): ReactElement {
  const styles = useStyles();
  const open = useOpenThread(entry);
  const ago = useAgo(entry.createdAt);
  return (
    <Tappable onPress={open} style={styles.line}>
      <Stack grow>
        <SilenceReason silence={silence} name={entry.person.displayName} />
      </Stack>
      <Text variant="caption" tone="muted">
        {ago}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
