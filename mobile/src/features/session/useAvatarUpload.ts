import { useState } from 'react';
import { reasonOf } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import type { LocalFile } from '../../device/files';
import { useWording } from '../../i18n/useWording';
import type { PermissionGate } from '../permissions/usePermission';
import { changeAvatar, updateMe } from './sessionThunks';

export interface AvatarUpload {
  /** From 0 to 1 while a photo is on its way, and otherwise null. */
  progress: number | null;
  reason?: string;
  start(gate: PermissionGate, pick: () => Promise<LocalFile | null>): Promise<void>;
  remove(): Promise<void>;
}

export function useAvatarUpload(): AvatarUpload {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [reason, setReason] = useWording();

  return {
    progress,
    reason,
    async start(gate, pick) {
      try {
        const file = (await gate.ask()) && (await pick());
        if (!file) return;
        setReason(undefined);
        setProgress(0);
        await dispatch(changeAvatar(file, setProgress));
      } catch (error) {
        setReason(reasonOf(error));
      } finally {
        setProgress(null);
      }
    },
    remove: () =>
      dispatch(updateMe({ avatarUploadId: null })).then(
        () => setReason(undefined),
        (error: unknown) => setReason(reasonOf(error)),
      ),
  };
}
