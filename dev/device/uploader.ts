import type { FileUploader } from '@meanwhile/mobile/src/device/files';
import axios from 'axios';

export const uploader: FileUploader = {
  async upload({ url, headers, file, onProgress, signal }) {
    const form = new FormData();
    form.append('file', await (await fetch(file.uri)).blob(), file.name);
    const { status, data } = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return { status, body: data };
  },
};
