import type { AgentAction } from '@meanwhile/contract';
import type { AppThunk } from '../../../app/storeTypes';
import { activityApi } from '../activityApi';

function changeEntries(change: (entry: AgentAction) => void): AppThunk {
  const { updateQueryData } = activityApi.util;
  return (dispatch) => {
    dispatch(
      updateQueryData('listActivity', undefined, ({ pages }) =>
        pages.forEach(({ items }) => items.forEach(change)),
      ),
    );
    dispatch(
      updateQueryData('getAwaySummary', undefined, ({ needsYou }) => needsYou.forEach(change)),
    );
  };
}

/** Reaches the copies saved for offline use, which a refetch might not. */
export function forgetReply(messageId: string): AppThunk {
  return changeEntries((entry) => {
    if (entry.outputMessageId === messageId) entry.reply = null;
  });
}

export function showTakeover(threadId: string, takenOver: boolean): AppThunk {
  return changeEntries((entry) => {
    if (entry.threadId === threadId) entry.takenOver = takenOver;
  });
}
