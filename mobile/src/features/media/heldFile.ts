import { RequestFailed } from '../../api/failure';
import type { AppThunk } from '../../app/storeTypes';
import type { FileUpload, LocalFile } from '../../device/files';

/** A file that waits on the phone to be sent, with a poster if it is a video. */
export interface HeldFile {
  file: LocalFile;
  poster?: LocalFile;
}

/** It keeps the extension, by which iOS chooses how to play a file. */
function nameOf(key: string, role: keyof HeldFile, file: LocalFile): string {
  return `${key}-${role}${/\.\w{1,8}$/.exec(file.name)?.[0] ?? ''}`;
}

/** Copies a file somewhere lasting. The copy stays while `app/keptFiles.ts` finds `key` in use. */
export function keepWithPoster(
  key: string,
  file: LocalFile,
  isVideo: boolean,
): AppThunk<Promise<HeldFile>> {
  return async (_dispatch, _getState, { keptFiles, posterOf }) => {
    const keep = async (role: keyof HeldFile, original: LocalFile): Promise<LocalFile> => ({
      ...original,
      uri: await keptFiles.keep(original.uri, nameOf(key, role, original)),
    });
    const copy = await keep('file', file).catch(() =>
      Promise.reject(new RequestFailed({ code: 'file_not_kept' })),
    );
    // A video that this phone cannot draw still goes, without a poster.
    const poster = isVideo
      ? await posterOf(copy)
          .then((frame) => keep('poster', frame))
          .catch(() => undefined)
      : undefined;
    return { file: copy, poster };
  };
}

/** Points the copies at their present addresses, and leaves out one that is gone. */
export function relocate(
  key: string,
  held: Partial<HeldFile>,
  addresses: Record<string, string>,
): Partial<HeldFile> {
  const find = (role: keyof HeldFile): LocalFile | undefined => {
    const copy = held[role];
    const uri = copy && addresses[nameOf(key, role, copy)];
    return uri ? { ...copy, uri } : undefined;
  };
  return { file: find('file'), poster: find('poster') };
}

/** Resolves with the upload's id. */
export function uploadWithPoster(
  { file, poster }: HeldFile,
  { signal, onProgress }: Pick<FileUpload, 'signal' | 'onProgress'>,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { http }) => {
    onProgress(0);
    const shown = poster && (await http.upload({ file: poster, signal }));
    const { id } = await http.upload({ file, posterId: shown?.id, signal, onProgress });
    return id;
  };
}
