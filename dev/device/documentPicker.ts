import type { DocumentPicker } from '@meanwhile/mobile/src/device/files';
import { chooseFile } from './chooseFile';

export const documentPicker: DocumentPicker = { pickDocument: () => chooseFile({}) };
