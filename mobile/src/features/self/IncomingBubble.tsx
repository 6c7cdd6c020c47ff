import type { ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBubbleStyles } from '../chat/thread/useBubbleStyles';

const LINES_SHOWN = 6;

/** Quotes a message that is waiting for an answer. */
export function IncomingBubble({ text }: { text: string }): ReactElement {
  const { bubble, theirs } = useBubbleStyles();
  return (
    <Stack style={[bubble, theirs]}>
      <Text numberOfLines={LINES_SHOWN}>{text}</Text>
    </Stack>
  );
}
