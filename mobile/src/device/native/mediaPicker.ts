import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile, MediaPicker } from '../files';

// Without these, iOS hands over a full-size HEIC file labelled as JPEG.
const photoOptions: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
};

function toPhoto(response: ImagePickerResponse): LocalFile | null {
  if (response.didCancel) return null;
  const photo = response.assets?.[0];
  if (!photo?.uri) {
    const reason = response.errorMessage ?? response.errorCode ?? 'no file';
    throw new Error(`The picker gave no photo: ${reason}`);
  }
  return {
    uri: photo.uri,
    name: photo.fileName ?? 'photo.jpg',
    mimeType: photo.type ?? 'image/jpeg',
  };
}

export const mediaPicker: MediaPicker = {
  pickPhoto: () => launchImageLibrary(photoOptions).then(toPhoto),
  takePhoto: () => launchCamera(photoOptions).then(toPhoto),
};
