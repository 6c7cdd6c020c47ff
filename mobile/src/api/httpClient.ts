import {
  pathTo,
  routes,
  upload,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  type Upload,
} from '@meanwhile/contract';
import type { FileUpload, FileUploader } from '../device/files';
import type { Credentials } from './credentials';
import { refusalIn, unreachable } from './failure';
import type { Transport } from './transport';

interface UploadRequest extends Partial<Pick<FileUpload, 'onProgress' | 'signal'>> {
  file: FileUpload['file'];
  /** An uploaded photo to show for this video. */
  posterId?: string;
}

/** Both methods reject with `RequestFailed`. */
export interface HttpClient {
  call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteAnswer<Name>>;
  upload(request: UploadRequest): Promise<Upload>;
}

interface Parts {
  serverUrl: string;
  send: Transport;
  credentials: Credentials;
  uploader: FileUploader;
}

export function createHttpClient({ serverUrl, send, credentials, uploader }: Parts): HttpClient {
  const uploadsUrl = serverUrl.replace(/\/$/, '') + pathTo('upload');

  return {
    call: (name, input) =>
      'isPublic' in routes[name]
        ? send(name, input)
        : credentials.authorize((token) => send(name, input, token)),

    upload: ({ posterId, onProgress = () => undefined, ...request }) =>
      credentials.authorize(async (token) => {
        const url = posterId ? `${uploadsUrl}?posterId=${posterId}` : uploadsUrl;
        const answer = await uploader
          .upload({ ...request, url, onProgress, headers: { Authorization: `Bearer ${token}` } })
          .then(({ body }): unknown => JSON.parse(body))
          .catch(() => Promise.reject(unreachable()));
        const { data } = upload.safeParse(answer);
        if (!data) throw refusalIn(answer);
        return data;
      }),
  };
}
