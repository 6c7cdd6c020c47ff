import type { ReactElement } from 'react';
import { Dock } from '../../components/Dock';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';
import { ChatPattern } from '../chat/thread/ChatPattern';
import { ChatSkeleton } from '../chat/thread/ChatSkeleton';

/** The composer waits too, since nothing may be sent before the price is known. */
export function AgentChatSkeleton(): ReactElement {
  return (
    <Stack grow>
      <ChatPattern />
      <ChatSkeleton />
      <Dock>
        <Skeleton height={sizes.header} />
      </Dock>
    </Stack>
  );
}
