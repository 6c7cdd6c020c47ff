import type { uploadRoutes } from '@meanwhile/contract';
import type { HandlersOf } from '../../server/handlerTypes';
import { receiveFile } from './receiveFile';
import { storeUpload } from './service';

const uploadsPerPerson = { name: 'uploads', times: 100, seconds: 10 * 60 };

export const uploadHandlers: HandlersOf<typeof uploadRoutes> = {
  async upload(ctx, { userId, query, request }) {
    await ctx.rateLimiter.spend(uploadsPerPerson, userId);
    return receiveFile(request, (file, name) =>
      storeUpload(ctx, userId, file, name, query.posterId),
    );
  },
};
