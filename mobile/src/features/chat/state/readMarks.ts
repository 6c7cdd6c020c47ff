import type { AppThunk } from '../../../app/storeTypes';
import { changeConversation } from './cache';
import { selectConversation } from './chatApi';
import { unreadApi, unreadOutdated } from './unreadApi';

/** `readSeq` is left to the server's event, which then also brings the exact count. */
export function showAsRead(id: string, seq: number): AppThunk {
  return (dispatch, getState) => {
    const held = selectConversation(getState(), id);
    if (!held?.unreadCount || seq < (held.lastMessage?.seq ?? Infinity)) return;
    dispatch(changeConversation(id, () => ({ ...held, unreadCount: 0 })));
    dispatch(
      unreadApi.util.updateQueryData('countUnread', undefined, ({ conversations }) => ({
        conversations: Math.max(0, conversations - 1),
      })),
    );
  };
}

export function sendReadMark(conversationId: string, seq: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    await realtime.request('message:read', { conversationId, seq });
    // No event follows if another phone had read as far already.
    dispatch(unreadOutdated);
  };
}
