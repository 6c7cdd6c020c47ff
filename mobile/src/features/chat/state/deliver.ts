import type { OutgoingMessage } from '@meanwhile/contract';
import { serverEvent } from '../../../api/serverEvents';
import type { AppThunk } from '../../../app/storeTypes';
import { askAgent } from '../../agentChat/questions';
import { uploadWithPoster } from '../../media/heldFile';
import { outbox, type Unsent } from './outbox';
import { uploadProgress } from './uploadProgress';

function upload(unsent: Unsent, signal: AbortSignal): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const { file, poster, uploadId } = unsent;
    if (!file || uploadId) return uploadId;

    const { clientId } = unsent.message;
    const onProgress = (fraction: number): void =>
      void dispatch(uploadProgress.actions.advanced({ clientId, fraction }));
    const id = await dispatch(uploadWithPoster({ file, poster }, { signal, onProgress }));
    dispatch(outbox.actions.amended({ clientId, uploadId: id }));
    return id;
  };
}

/** One attempt to get a message to the server. Its `clientId` makes a repeat harmless. */
export function deliver(unsent: Unsent, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flush, realtime }) => {
    const { clientId } = unsent.message;
    try {
      await flush();
      const uploadId = await dispatch(upload(unsent, signal));
      if (signal.aborted) return;
      if (unsent.question) {
        const { agentId, price } = unsent.question;
        await dispatch(askAgent(agentId, { clientId, body: unsent.message.body, price, uploadId }));
      } else {
        const outgoing = { ...unsent.message, uploadId } as OutgoingMessage;
        const { message } = await realtime.request('message:send', outgoing);
        // The socket that sent a message gets the acknowledgement in place of the event.
        dispatch(serverEvent('message:new')(message));
      }
      dispatch(outbox.actions.removed(clientId));
    } finally {
      if (unsent.file) dispatch(uploadProgress.actions.ended(clientId));
    }
  };
}
