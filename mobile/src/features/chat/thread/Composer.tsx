import { timings } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { AttachButton } from '../attach/AttachButton';
import { sayTyping, sendMessage } from '../state/chatThunks';
import { drafts } from '../state/drafts';
import { ComposerBar } from './ComposerBar';

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => drafts.selectors.in(state, conversationId));
  const announceTyping = useThrottledCallback(
    () => dispatch(sayTyping(conversationId)),
    timings.typingRepeatMs,
    { trailing: false },
  );

  function write(text: string): void {
    dispatch(drafts.actions.changed({ conversationId, text }));
    if (text) announceTyping();
    else announceTyping.cancel();
  }

  return (
    <ComposerBar
      draft={draft}
      leading={<AttachButton conversationId={conversationId} />}
      onWrite={write}
      onSend={(body) => dispatch(sendMessage({ conversationId, kind: 'text', body }))}
      onRecorded={(note) => dispatch(sendMessage({ conversationId, kind: 'voice', ...note }))}
    />
  );
}
