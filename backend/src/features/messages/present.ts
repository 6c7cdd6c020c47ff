import type { Message } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { presentMedia, type StoredMedia } from '../uploads/service';

export type StoredMessage = Omit<Message, 'media' | 'mediaUrl'> & { media: StoredMedia | null };

/** For the members of its conversation only, since it signs the links to its media. */
export function presentMessage(ctx: Context, stored: StoredMessage): Message {
  const media = stored.media && presentMedia(ctx, stored.media);
  return { mediaUrl: media?.url ?? null, ...stored, media };
}
