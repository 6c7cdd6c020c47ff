import type { AgentAction, Silence } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { SilenceReason } from './SilenceReason';
import { useAgo } from './useAgo';

interface Props {
  entry: AgentAction;
  silence: Silence;
}

export function SilenceLine({ entry, silence }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ago = useAgo(entry.createdAt);
  return (
    <Tappable
      onPress={() => navigation.navigate('Chat', { conversationId: entry.threadId })}
      style={styles.line}
    >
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
  },
}));
