import type { CameraProps } from '@meanwhile/mobile/src/device/camera';
import type { PickedMedia } from '@meanwhile/mobile/src/device/files';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { toLocalFile } from './chooseFiles';
import { frameOf, toMedia } from './mediaPicker';

const webm = { type: 'video/webm' };

function record(video: HTMLVideoElement, stop: AbortSignal): Promise<PickedMedia> {
  const { videoWidth: width, videoHeight: height } = video;
  const recorder = new MediaRecorder(video.srcObject as MediaStream, { mimeType: webm.type });
  return new Promise((resolve, reject) => {
    recorder.onerror = ({ error }) => reject(error);
    recorder.ondataavailable = ({ data }) => {
      const file = toLocalFile(new File([data], 'video.webm', webm));
      resolve({ ...file, kind: 'video', bytes: data.size, width, height });
    };
    stop.addEventListener('abort', () => recorder.stop());
    recorder.start();
  });
}

export function Camera({ ref, mode, facing, onStatus }: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({
        audio: mode === 'video',
        video: { facingMode: facing === 'front' ? 'user' : 'environment', aspectRatio: 9 / 16 },
      })
      .catch(() => onStatus('unavailable'));
    void opening.then((stream) => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () => void opening.then((stream) => stream?.getTracks().forEach((one) => one.stop()));
  }, [mode, facing, onStatus]);

  function preview(): HTMLVideoElement {
    if (!video.current) throw new Error('The camera is closed.');
    return video.current;
  }

  useImperativeHandle(ref, () => ({
    takePhoto: async () => toMedia(await frameOf(preview(), 'photo.jpg')),
    record: async (stop) => record(preview(), stop),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
