import type { ComponentType } from 'react';
import type { DocumentPicker, FileUploader, MediaPicker } from './files';
import type { Permissions } from './permissions';
import type { Keystore, KeyValueStorage } from './storage';
import type { DatePickerProps, GradientProps } from './views';

export interface Network {
  /** Reports the present state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** All that the app needs from the phone. Each entry point builds one and hands it to `App`. */
export interface Device {
  keystore: Keystore;
  storage: KeyValueStorage;
  network: Network;
  permissions: Permissions;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  uploader: FileUploader;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
