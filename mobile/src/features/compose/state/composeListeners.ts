import { isAnyOf } from '@reduxjs/toolkit';
import { connected, selectIsOnline } from '../../../api/connectionSlice';
import { toFailure } from '../../../api/failure';
import { sweepKeptFiles } from '../../../app/keptFiles';
import type { AppThunk, Listen } from '../../../app/storeTypes';
import { uploadProgress } from '../../chat/state/uploadProgress';
import { keepWithPoster, uploadWithPoster } from '../../media/heldFile';
import { accountWiped } from '../../session/sessionSlice';
import { postDraft, selectAttachments, type Attachment } from './postDraft';

const { amended, attached, cleared, detached, retried } = postDraft.actions;

/** Keeps the file, then uploads it. Offline it stops after the first step, and is no failure. */
function prepare(attachment: Attachment, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { key, kind, file, isKept } = attachment;
    const onProgress = (fraction: number): void =>
      void dispatch(uploadProgress.actions.advanced({ clientId: key, fraction }));
    try {
      const held = isKept
        ? attachment
        : await dispatch(keepWithPoster(key, file, kind === 'video'));
      dispatch(amended({ ...held, key, isKept: true }));
      if (signal.aborted || !selectIsOnline(getState())) return;
      const uploadId = await dispatch(uploadWithPoster(held, { signal, onProgress }));
      dispatch(amended({ key, uploadId }));
    } catch (error) {
      const failure = toFailure(error);
      const wentOffline = failure.code === 'unreachable' && !selectIsOnline(getState());
      if (!wentOffline) dispatch(amended({ key, failure }));
    } finally {
      dispatch(uploadProgress.actions.ended(key));
    }
  };
}

/** A draft's files go up while the person writes, so that posting is one short request. */
export function composeListeners(listen: Listen): void {
  const underWay = new Map<string, AbortController>();

  listen({
    matcher: isAnyOf(attached, retried, connected),
    async effect(_, { dispatch, getState }) {
      const waiting = selectAttachments(getState()).filter(
        ({ key, uploadId, failure }) => !uploadId && !failure && !underWay.has(key),
      );
      await Promise.all(
        waiting.map(async (attachment) => {
          const cancel = new AbortController();
          underWay.set(attachment.key, cancel);
          await dispatch(prepare(attachment, cancel.signal));
          underWay.delete(attachment.key);
          if (cancel.signal.aborted) await dispatch(sweepKeptFiles());
        }),
      );
    },
  });

  listen({
    matcher: isAnyOf(detached, cleared, accountWiped),
    async effect(_, { dispatch, getState }) {
      const wanted = new Set(selectAttachments(getState()).map(({ key }) => key));
      for (const [key, cancel] of underWay) if (!wanted.has(key)) cancel.abort();
      await dispatch(sweepKeptFiles());
    },
  });
}
