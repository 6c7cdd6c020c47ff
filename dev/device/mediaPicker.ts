import type { MediaPicker, PickedMedia } from '@meanwhile/mobile/src/device/files';
import { chooseFiles, toLocalFile, type FileChoice } from './chooseFiles';

type Measures = Pick<PickedMedia, 'width' | 'height' | 'durationMs'>;

function loadFirstFrame(src: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src, muted: true });
  return new Promise((resolve, reject) => {
    // A frame can be drawn only after a seek.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('This browser cannot play the video.'));
  });
}

const measure: Record<PickedMedia['kind'], (src: string) => Promise<Measures>> = {
  async image(src) {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  },
  async video(src) {
    const { videoWidth, videoHeight, duration } = await loadFirstFrame(src);
    const durationMs = Number.isFinite(duration) ? Math.round(duration * 1000) : undefined;
    return { width: videoWidth, height: videoHeight, durationMs };
  },
};

export async function frameOf(video: HTMLVideoElement, name: string): Promise<File> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const jpeg = { type: 'image/jpeg' };
  return new File([await canvas.convertToBlob(jpeg)], name, jpeg);
}

export async function toMedia(file: File): Promise<PickedMedia> {
  const kind = file.type.startsWith('video/') ? 'video' : 'image';
  const local = toLocalFile(file);
  // The server reads formats that a browser cannot, such as HEIC.
  const measures = await measure[kind](local.uri).catch((): Measures => ({}));
  return { ...local, ...measures, kind, bytes: file.size };
}

async function choosePhoto(choice: FileChoice): Promise<PickedMedia | null> {
  const [file] = await chooseFiles({ ...choice, accept: 'image/*' });
  return file ? toMedia(file) : null;
}

export const mediaPicker: MediaPicker = {
  pickPhoto: () => choosePhoto({}),
  takePhoto: () => choosePhoto({ capture: 'user' }),

  async pickMedia({ limit, kinds }) {
    const accept = kinds.map((kind) => `${kind}/*`).join();
    const files = await chooseFiles({ accept, multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(toMedia));
  },

  posterOf: async ({ uri }) => toLocalFile(await frameOf(await loadFirstFrame(uri), 'poster.jpg')),
};
