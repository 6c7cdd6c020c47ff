import { RequestFailed } from '../../../api/failure';
import type { AppThunk } from '../../../app/storeTypes';
import type { LocalFile } from '../../../device/files';
import { outbox, type Unsent } from './outbox';

const roles = ['file', 'poster'] as const;
type Role = (typeof roles)[number];

/** It keeps the extension, by which iOS chooses how to play a file. */
function nameOf(clientId: string, role: Role, file: LocalFile): string {
  return `${clientId}-${role}${/\.\w{1,8}$/.exec(file.name)?.[0] ?? ''}`;
}

/** Copies a message's file somewhere lasting, along with a poster if it is a video. */
export function keepFiles(
  { clientId, kind }: Unsent['message'],
  file: LocalFile,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keptFiles, posterOf, flush }) => {
    const keep = async (role: Role, original: LocalFile): Promise<LocalFile> => ({
      ...original,
      uri: await keptFiles.keep(original.uri, nameOf(clientId, role, original)),
    });
    const copy = await keep('file', file).catch(() =>
      Promise.reject(new RequestFailed({ code: 'file_not_kept' })),
    );
    // A video that this phone cannot draw still goes, without a poster.
    const poster =
      kind === 'video'
        ? await posterOf(copy)
            .then((frame) => keep('poster', frame))
            .catch(() => undefined)
        : undefined;
    dispatch(outbox.actions.amended({ clientId, file: copy, poster, isKept: true }));
    await flush();
  };
}

/** Removes the copies that no unsent message needs any more. */
export function sweepKeptFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { keptFiles, flush }) => {
    const names = Object.keys(await keptFiles.list());
    const unsent = outbox.selectors.all(getState());
    const spare = names.filter(
      (name) => !unsent.some(({ message }) => name.startsWith(message.clientId)),
    );
    if (!spare.length) return;
    // The outbox on disk must never name a file that is gone.
    await flush();
    await Promise.all(spare.map(keptFiles.remove));
  };
}

/** The copies' addresses may differ after a launch: iOS moves the app's folder at each update. */
export function findKeptFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keptFiles }) => {
    const addresses = await keptFiles.list();
    for (const unsent of outbox.selectors.all(getState()).filter(({ isKept }) => isKept)) {
      const { clientId } = unsent.message;
      const [file, poster] = roles.map((role) => {
        const held = unsent[role];
        const uri = held && addresses[nameOf(clientId, role, held)];
        return uri ? { ...held, uri } : undefined;
      });
      dispatch(
        outbox.actions.amended({ clientId, poster, ...(file ? { file } : { isKept: false }) }),
      );
    }
    await dispatch(sweepKeptFiles());
  };
}
