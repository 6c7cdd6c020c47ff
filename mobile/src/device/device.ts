import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Calling } from './calling';
import type { CameraProps } from './camera';
import type { DocumentPicker, FileUploader, MediaPicker } from './files';
import type { KeptFiles } from './keptFiles';
import type { Locator, Maps } from './location';
import type { Permissions } from './permissions';
import type { PushGateway } from './push';
import type { SoundPlayer, SoundRecorder } from './sound';
import type { Keystore, KeyValueStorage } from './storage';
import type {
  BlurProps,
  DatePickerProps,
  GradientProps,
  PullToRefreshProps,
  MousePagingProps,
} from './views';

export interface Network {
  /** Reports the present state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface Links {
  /** Hands a web or mail address to the app that handles it. Rejects if there is none. */
  open(url: string): Promise<void>;
  /** Reports the link that launched the app, then each one opened. Returns a function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

/** All that the app needs from the phone. Each entry point builds one and hands it to `App`. */
export interface Device {
  appVersion: string;
  keystore: Keystore;
  storage: KeyValueStorage;
  network: Network;
  permissions: Permissions;
  location: Locator;
  maps: Maps;
  clipboard: Clipboard;
  links: Links;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  uploader: FileUploader;
  /** Without it, notifications show only in the app. */
  push?: PushGateway;
  /** Without it, credits cannot be bought. */
  billing?: Billing;
  keptFiles: KeptFiles;
  soundRecorder: SoundRecorder;
  soundPlayer: SoundPlayer;
  calling: Calling;
  Camera: ComponentType<CameraProps>;
  Blur: ComponentType<BlurProps>;
  PullToRefresh: ComponentType<PullToRefreshProps>;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Only where there is a mouse. */
  MousePaging?: ComponentType<MousePagingProps>;
}
