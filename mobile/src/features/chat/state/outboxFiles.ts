import type { AppThunk } from '../../../app/storeTypes';
import type { LocalFile } from '../../../device/files';
import { keepWithPoster, relocate } from '../../media/heldFile';
import { outbox, type Unsent } from './outbox';

export function keepFiles(
  { clientId, kind }: Unsent['message'],
  file: LocalFile,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flush }) => {
    const copies = await dispatch(keepWithPoster(clientId, file, kind === 'video'));
    dispatch(outbox.actions.amended({ clientId, ...copies, isKept: true }));
    await flush();
  };
}

export function findOutboxFiles(addresses: Record<string, string>): AppThunk {
  return (dispatch, getState) => {
    for (const unsent of outbox.selectors.all(getState()).filter(({ isKept }) => isKept)) {
      const { clientId } = unsent.message;
      const { file, poster } = relocate(clientId, unsent, addresses);
      dispatch(
        outbox.actions.amended({ clientId, poster, ...(file ? { file } : { isKept: false }) }),
      );
    }
  };
}
