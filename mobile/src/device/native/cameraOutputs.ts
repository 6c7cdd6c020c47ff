import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';
import type { PickedMedia } from '../files';
import { toUri } from './paths';

export async function takePhoto(output: CameraPhotoOutput): Promise<PickedMedia> {
  const { filePath } = await output.capturePhotoToFile({}, {});
  return { kind: 'image', uri: toUri(filePath), name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export async function recordClip(
  output: CameraVideoOutput,
  stop: AbortSignal,
): Promise<PickedMedia> {
  // iOS would record HEVC, which not every Android phone plays. Android ignores this.
  await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({});
  const path = await new Promise<string>((resolve, reject) => {
    const finish = (): void => void recorder.stopRecording().catch(reject);
    recorder
      .startRecording(resolve, reject)
      .then(() => (stop.aborted ? finish() : stop.addEventListener('abort', finish)), reject);
  });
  return { kind: 'video', uri: toUri(path), name: 'video.mp4', mimeType: 'video/mp4' };
}
