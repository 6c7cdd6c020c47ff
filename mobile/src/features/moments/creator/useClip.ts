import { limits } from '@meanwhile/contract';
import { useEffect, useRef, useState } from 'react';
import { failedWith, mayPass, RequestFailed, toFailure, type Failure } from '../../../api/failure';
import { useAppDispatch } from '../../../app/hooks';
import { useDevice } from '../../../device/DeviceContext';
import type { PickedMedia } from '../../../device/files';
import { uploadWithPoster, type HeldFile } from '../../media/heldFile';

export interface Clip extends HeldFile {
  progress: number;
  /** Why it cannot be a Moment. */
  fault?: Failure;
  /** Resolves with the upload's id. It joins the upload under way, or repeats one that failed. */
  upload(): Promise<string>;
  refuse(reason: unknown): void;
}

/** Whether the server stored the file, but found no video in it. */
export function isNotVideo(error: unknown): boolean {
  return failedWith(error, 'moment_needs_clip', 'upload_wrong_kind');
}

/** Spares the upload of a clip that is plainly the wrong length. The server judges the rest. */
function checkLength({ durationMs }: PickedMedia): void {
  if (!durationMs || !Number.isFinite(durationMs)) return;
  const seconds = durationMs / 1000;
  if (Math.ceil(seconds) < limits.momentSec.min)
    throw new RequestFailed({ code: 'clip_too_short' });
  if (Math.floor(seconds) > limits.momentSec.max)
    throw new RequestFailed({ code: 'clip_too_long' });
}

/** The chosen clip, which uploads while it is being edited, and a way to choose another. */
export function useClip(): [Clip | undefined, (file: PickedMedia) => void] {
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDevice();
  const [clip, setClip] = useState<Clip>();
  const transfer = useRef<AbortController>(undefined);
  useEffect(() => () => transfer.current?.abort(), []);

  function choose(file: PickedMedia): void {
    transfer.current?.abort();
    const { signal } = (transfer.current = new AbortController());
    const update = (news: Partial<Clip>): void =>
      setClip((held) => (held?.file === file ? { ...held, ...news } : held));
    const refuse = (reason: unknown): void => update({ fault: toFailure(reason) });

    async function send(): Promise<string> {
      checkLength(file);
      const poster = await mediaPicker.posterOf(file).catch(() => undefined);
      update({ poster });
      return dispatch(
        uploadWithPoster(
          { file, poster },
          { signal, onProgress: (progress) => update({ progress }) },
        ),
      );
    }

    let sending: Promise<string> | undefined;
    function upload(): Promise<string> {
      sending ??= send().catch((error: unknown) => {
        sending = undefined;
        throw error;
      });
      return sending;
    }

    setClip({ file, progress: 0, upload, refuse });
    upload().catch((error: unknown) => {
      if (!mayPass(error)) refuse(error);
    });
  }

  return [clip, choose];
}
