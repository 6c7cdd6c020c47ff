import { v4 as uuid } from 'uuid';
import { selectClockLeadMs } from '../../../api/connectionSlice';
import { selectWished, wished } from '../../../api/wishes/wishes';
import type { AppThunk } from '../../../app/storeTypes';
import { outbox, type Unsent, type Written } from './outbox';
import { showAsRead } from './readMarks';

export type MessageContent = Omit<Written, 'clientId' | 'body'> &
  Pick<Unsent, 'file' | 'question'> & { body?: string };

/** Shows the message at once. The outbox then keeps its file, uploads it and sends it. */
export function sendMessage({ file, question, body = '', ...content }: MessageContent): AppThunk {
  return (dispatch, getState) => {
    const writtenAt = new Date(Date.now() + selectClockLeadMs(getState())).toISOString();
    const message = { ...content, body, clientId: uuid() };
    dispatch(outbox.actions.queued({ message, file, question, writtenAt }));
  };
}

/** Takes an unsent message back by its `clientId`, and stops its upload. */
export const cancelMessage = outbox.actions.removed;

export function sayTyping(conversationId: string): AppThunk {
  return (_dispatch, _getState, { realtime }) => realtime.notify('typing', { conversationId });
}

export function markRead(id: string, seq: number): AppThunk {
  return (dispatch, getState) => {
    const value = Math.max(seq, selectWished(getState(), 'readMark', id) ?? 0);
    dispatch(showAsRead(id, value));
    dispatch(wished({ kind: 'readMark', id, value }));
  };
}
