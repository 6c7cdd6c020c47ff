import { z } from 'zod';
import { id } from './inputs';
import type { Routes } from './route';

export const upload = z.object({ id, url: z.string() });
export type Upload = z.infer<typeof upload>;

export const uploadRoutes = {
  upload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Stores the multipart field `file`.',
    answer: upload,
  },
} as const satisfies Routes;
