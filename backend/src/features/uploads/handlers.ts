import type { uploadRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { receiveFile } from './receiveFile';
import { storeUpload } from './service';

export const uploadHandlers: HandlersOf<typeof uploadRoutes> = {
  upload(ctx, { userId, query, request }) {
    return receiveFile(request, (file, name) =>
      storeUpload(ctx, userId, file, name, query.posterId),
    );
  },
};
