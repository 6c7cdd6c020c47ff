import { useEffect, useEffectEvent, useState } from 'react';
import type { CameraMode, CameraProps } from '../../device/camera';
import { useIsInView } from '../../navigation/useIsInView';
import { usePermission, type PermissionGate } from '../permissions/usePermission';

export interface Lens {
  camera: PermissionGate;
  microphone: PermissionGate;
  facing: CameraProps['facing'];
  /** Allowed for this mode, and on screen. */
  isOpen: boolean;
  /** Changes whenever the camera has to start again. */
  session: string;
  status: 'starting' | 'ready' | 'unavailable';
  setStatus(status: Lens['status']): void;
  flip(): void;
}

/** Asks for what a mode needs, and follows the camera as it starts. */
export function useLens(mode: CameraMode): Lens {
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const isInView = useIsInView();
  const [askedFor, setAskedFor] = useState<CameraMode>();
  const [facing, setFacing] = useState<Lens['facing']>('back');
  const [status, setStatus] = useState<Lens['status']>('starting');

  const ask = useEffectEvent(async (): Promise<boolean> => {
    const canSee = await camera.ask();
    if (canSee && mode === 'video') await microphone.ask();
    return canSee;
  });

  useEffect(() => {
    if (camera.isDenied) return;
    let isLatest = true;
    void ask().then((canSee) => canSee && isLatest && setAskedFor(mode));
    return () => void (isLatest = false);
  }, [mode, camera.isDenied]);

  const isDenied = camera.isDenied || (mode === 'video' && microphone.isDenied);
  const isOpen = isInView && askedFor === mode && !isDenied;
  const session = `${mode} ${facing}`;

  const [followed, setFollowed] = useState({ session, isOpen });
  if (followed.session !== session || followed.isOpen !== isOpen) {
    setFollowed({ session, isOpen });
    setStatus('starting');
  }

  const flip = (): void => setFacing(facing === 'back' ? 'front' : 'back');
  return { camera, microphone, facing, isOpen, session, status, setStatus, flip };
}
