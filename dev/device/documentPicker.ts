import type { DocumentPicker } from '@meanwhile/mobile/src/device/files';
import { chooseFiles, toLocalFile } from './chooseFiles';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({});
    return file ? toLocalFile(file) : null;
  },
};
