export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A photo or a video. Its measures are missing where the phone could not read them. */
export interface PickedMedia extends LocalFile {
  kind: 'image' | 'video';
  bytes?: number;
  width?: number;
  height?: number;
  durationMs?: number;
}

/** When the person cancels, a choice resolves with null or with an empty list. */
export interface MediaPicker {
  pickPhoto(): Promise<PickedMedia | null>;
  takePhoto(): Promise<PickedMedia | null>;
  pickMedia(choice: { limit: number; kinds: PickedMedia['kind'][] }): Promise<PickedMedia[]>;
  /** The video's first frame, as a JPEG. */
  posterOf(video: LocalFile): Promise<LocalFile>;
}

export interface DocumentPicker {
  /** Resolves with null when the person cancels. */
  pickDocument(): Promise<LocalFile | null>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

export interface FileUploader {
  /** Posts the file as the multipart field `file`. Any answer resolves, a refusal included. */
  upload(upload: FileUpload): Promise<{ status: number; body: string }>;
}
