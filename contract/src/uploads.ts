import { z } from 'zod';
import { id } from './inputs';
import type { Routes } from './route';

/** A stored file, as the server measured it. A field that does not apply to its kind is null. */
export const media = z.object({
  url: z.string(),
  kind: z.enum(['image', 'video', 'audio', 'file']),
  /** Only a `file` keeps the name that it was sent with. */
  name: z.string().nullable(),
  bytes: z.number(),
  /** As shown, upright. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  /** At most 1,080 pixels a side, in the same shape. A video has one if it was sent with a poster. */
  thumbnailUrl: z.string().nullable(),
  /** A tiny picture in a data URI, to show while the thumbnail loads. */
  placeholder: z.string().nullable(),
});
export type Media = z.infer<typeof media>;

export const upload = media.extend({ id });
export type Upload = z.infer<typeof upload>;

export const uploadRoutes = {
  upload: {
    method: 'POST',
    path: '/uploads',
    summary:
      'Stores the multipart field `file`. `posterId` names an uploaded photo to show for a video.',
    query: z.object({ posterId: id.optional() }),
    answer: upload,
  },
} as const satisfies Routes;
