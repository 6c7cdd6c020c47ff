import type { Ref } from 'react';
import type { PickedMedia } from './files';

export type CameraMode = 'photo' | 'video';

export interface CameraHandle {
  takePhoto(): Promise<PickedMedia>;
  /** Resolves with the clip once `stop` is aborted. */
  record(stop: AbortSignal): Promise<PickedMedia>;
}

/** Fills its parent with the live picture. Needs the camera, and for video the microphone. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  facing: 'back' | 'front';
  /** Keep its identity: a new function opens the camera again. */
  onStatus(status: 'ready' | 'unavailable'): void;
}
