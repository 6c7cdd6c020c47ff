import BlobUtil from 'react-native-blob-util';
import type { FileUpload, FileUploader, LocalFile } from '../files';
import { toPath } from './paths';

function toFormPart({ uri, name, mimeType }: LocalFile): Record<string, string> {
  return {
    name: 'file',
    // The library writes the name into a quoted header as it is.
    filename: name.replace(/["\\\r\n]/g, '_'),
    type: mimeType,
    data: BlobUtil.wrap(toPath(uri)),
  };
}

export const uploader: FileUploader = {
  async upload({ url, headers, file, onProgress, signal }: FileUpload) {
    if (signal?.aborted) throw new Error('The upload was cancelled.');

    const formHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
    const task = BlobUtil.fetch('POST', url, formHeaders, [toFormPart(file)]);
    const cancel = (): void => void task.cancel();
    signal?.addEventListener('abort', cancel);

    try {
      const response = await task.uploadProgress((sent, total) => {
        if (total > 0) onProgress(Math.min(sent / total, 1));
      });
      return { status: response.info().status, body: await response.text() };
    } finally {
      signal?.removeEventListener('abort', cancel);
    }
  },
};
