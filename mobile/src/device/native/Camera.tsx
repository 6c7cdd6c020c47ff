import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  Camera as Viewfinder,
} from 'react-native-vision-camera';
import type { CameraProps } from '../camera';
import { recordClip, takePhoto } from './cameraOutputs';

/** Keeps a minute's clip near 40 MB, well within an upload. */
const BITS_PER_SECOND = 5_000_000;
const DISCOVERY_MS = 3000;
const targetResolution = CommonResolutions.FHD_16_9;

export function Camera({ ref, mode, facing, onStatus }: CameraProps): ReactElement | null {
  const device = useCameraDevice(facing);
  const photo = usePhotoOutput({ targetResolution, containerFormat: 'jpeg' });
  const video = useVideoOutput({
    targetResolution,
    targetBitRate: BITS_PER_SECOND,
    enableAudio: true,
    fileType: 'mp4',
  });

  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(photo),
    record: (stop) => recordClip(video, stop),
  }));

  // The list of cameras is empty while it loads, too.
  useEffect(() => {
    if (device) return;
    const givingUp = setTimeout(() => onStatus('unavailable'), DISCOVERY_MS);
    return () => clearTimeout(givingUp);
  }, [device, onStatus]);

  if (!device) return null;
  return (
    <Viewfinder
      isActive
      device={device}
      outputs={[mode === 'photo' ? photo : video]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface cannot be clipped to round corners.
      implementationMode="compatible"
      onStarted={() => onStatus('ready')}
      onError={() => onStatus('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
