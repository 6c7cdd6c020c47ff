import type { MediaPicker } from '@meanwhile/mobile/src/device/files';
import { chooseFile } from './chooseFile';

export const mediaPicker: MediaPicker = {
  pickPhoto: () => chooseFile({ accept: 'image/*' }),
  takePhoto: () => chooseFile({ accept: 'image/*', capture: 'user' }),
};
