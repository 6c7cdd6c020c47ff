import type { ComponentType } from 'react';
import type { Calling } from './calling';
import type { DocumentPicker, FileUploader, MediaPicker } from './files';
import type { KeptFiles } from './keptFiles';
import type { Locator, Maps } from './location';
import type { Permissions } from './permissions';
import type { PushGateway } from './push';
import type { SoundPlayer, SoundRecorder } from './sound';
import type { Keystore, KeyValueStorage } from './storage';
import type { DatePickerProps, GradientProps } from './views';

export interface Network {
  /** Reports the present state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** All that the app needs from the phone. Each entry point builds one and hands it to `App`. */
export interface Device {
  keystore: Keystore;
  storage: KeyValueStorage;
  network: Network;
  permissions: Permissions;
  location: Locator;
  maps: Maps;
  clipboard: Clipboard;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  uploader: FileUploader;
  /** Without it, notifications show only in the app. */
  push?: PushGateway;
  keptFiles: KeptFiles;
  soundRecorder: SoundRecorder;
  soundPlayer: SoundPlayer;
  calling: Calling;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
