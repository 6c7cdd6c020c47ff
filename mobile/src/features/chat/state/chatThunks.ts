import type { OutgoingMessage } from '@meanwhile/contract';
import { v4 as uuid } from 'uuid';
import { selectClockLeadMs } from '../../../api/connectionSlice';
import type { AppThunk } from '../../../app/storeTypes';
import { outbox } from './outbox';

export function sendMessage(content: Omit<OutgoingMessage, 'clientId'>): AppThunk {
  return (dispatch, getState) => {
    const writtenAt = new Date(Date.now() + selectClockLeadMs(getState())).toISOString();
    dispatch(outbox.actions.queued({ message: { ...content, clientId: uuid() }, writtenAt }));
  };
}

export function sayTyping(conversationId: string): AppThunk {
  return (_dispatch, _getState, { realtime }) => realtime.notify('typing', { conversationId });
}

export function markRead(conversationId: string, seq: number): AppThunk {
  return (_dispatch, _getState, { realtime }) =>
    realtime.notify('message:read', { conversationId, seq });
}
