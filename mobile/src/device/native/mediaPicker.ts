import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type MediaType,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile, MediaPicker, PickedMedia } from '../files';
import { toPath } from './paths';

const POSTER_SIDE = 1280;

// Without these, iOS hands over a full-size HEIC file labelled as JPEG.
const photoOptions: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
};

function toMedia({ uri, fileName, type, fileSize, width, height, duration }: Asset): PickedMedia {
  if (!uri) throw new Error('The picker gave nothing: no file');
  const isVideo = type?.startsWith('video/');
  // iOS measures a video before it is turned upright, so a tall one may seem wide.
  const isShapeKnown = width && height && !(isVideo && Platform.OS === 'ios');
  return {
    kind: isVideo ? 'video' : 'image',
    uri,
    name: fileName ?? (isVideo ? 'video.mp4' : 'photo.jpg'),
    mimeType: type ?? 'image/jpeg',
    bytes: fileSize,
    ...(isShapeKnown ? { width, height } : {}),
    // The library gives 0 for what it could not read.
    durationMs: duration ? Math.round(duration * 1000) : undefined,
  };
}

function allOf({ didCancel, assets, errorMessage, errorCode }: ImagePickerResponse): PickedMedia[] {
  if (didCancel) return [];
  if (assets?.length) return assets.map(toMedia);
  throw new Error(`The picker gave nothing: ${errorMessage ?? errorCode ?? 'no file'}`);
}

function firstOf(response: ImagePickerResponse): PickedMedia | null {
  return allOf(response)[0] ?? null;
}

function mediaTypeOf(kinds: PickedMedia['kind'][]): MediaType {
  if (!kinds.includes('video')) return 'photo';
  return kinds.includes('image') ? 'mixed' : 'video';
}

export const mediaPicker: MediaPicker = {
  pickPhoto: () => launchImageLibrary(photoOptions).then(firstOf),
  takePhoto: () => launchCamera(photoOptions).then(firstOf),

  async pickMedia({ limit, kinds }) {
    const options = { ...photoOptions, mediaType: mediaTypeOf(kinds), selectionLimit: limit };
    // Older Android pickers ignore the limit.
    return allOf(await launchImageLibrary(options)).slice(0, limit);
  },

  async posterOf({ uri, width = 9, height = 16 }: LocalFile & Partial<PickedMedia>) {
    // The library reads a local file by its URI on Android, but by its path on iOS.
    const url = Platform.OS === 'ios' ? toPath(uri) : uri;
    // Before Android 8.1 the frame is stretched to these. The camera's clips are 9:16.
    const scale = POSTER_SIDE / Math.max(width, height);
    const { path } = await createThumbnail({
      url,
      maxWidth: Math.round(width * scale),
      maxHeight: Math.round(height * scale),
    });
    // Android answers with a URI, and iOS with a bare path.
    return { uri: path.replace(/^\//, 'file:///'), name: 'poster.jpg', mimeType: 'image/jpeg' };
  },
};
