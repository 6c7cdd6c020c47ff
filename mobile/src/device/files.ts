export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Each method resolves with null when the person cancels. */
export interface MediaPicker {
  pickPhoto(): Promise<LocalFile | null>;
  takePhoto(): Promise<LocalFile | null>;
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
