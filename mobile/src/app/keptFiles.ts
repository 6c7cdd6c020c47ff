import { outbox } from '../features/chat/state/outbox';
import { findOutboxFiles } from '../features/chat/state/outboxFiles';
import { postDraft, selectAttachments } from '../features/compose/state/postDraft';
import type { AppThunk, RootState } from './storeTypes';

function keysInUse(state: RootState): string[] {
  return [
    ...outbox.selectors.all(state).map(({ message }) => message.clientId),
    ...selectAttachments(state).map(({ key }) => key),
  ];
}

/** Removes the copies that no unsent message or draft needs any more. */
export function sweepKeptFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { keptFiles, flush }) => {
    const names = Object.keys(await keptFiles.list());
    const keys = keysInUse(getState());
    const spare = names.filter((name) => !keys.some((key) => name.startsWith(key)));
    if (!spare.length) return;
    // The state on disk must never name a file that is gone.
    await flush();
    await Promise.all(spare.map(keptFiles.remove));
  };
}

/** The copies' addresses may differ after a launch: iOS moves the app's folder at each update. */
export function findKeptFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keptFiles }) => {
    const addresses = await keptFiles.list();
    dispatch(findOutboxFiles(addresses));
    dispatch(postDraft.actions.filesFound(addresses));
    await dispatch(sweepKeptFiles());
  };
}
