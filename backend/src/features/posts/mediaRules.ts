import { limits, Refusal, type PostType, type RefusalCode } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import { findOwnUploads, type StoredMedia } from '../uploads/service';

const field = 'uploadIds';
/** A recorder stops a little after it is told to, and a WebM's last frame has no length. */
const slackSec = { under: 0.1, over: 0.75 };

function faultOfMoment([clip, ...more]: StoredMedia[]): RefusalCode | undefined {
  if (clip?.kind !== 'video' || more.length > 0) return 'moment_needs_clip';
  const seconds = clip.durationSec ?? 0;
  if (seconds < limits.momentSec.min - slackSec.under) return 'clip_too_short';
  return seconds > limits.momentSec.max + slackSec.over ? 'clip_too_long' : undefined;
}

const faultOf: Record<PostType, (media: StoredMedia[]) => RefusalCode | undefined> = {
  post: () => undefined,
  moment: faultOfMoment,
  story: (media) => (media.length > 1 ? 'story_media_too_many' : undefined),
};

/** The author's own photos and videos, if they suit this type of post. */
export async function requireMedia(
  tx: Transaction,
  ownerId: string,
  type: PostType,
  uploadIds: string[],
): Promise<StoredMedia[]> {
  const wanted = uploadIds.map((uploadId) => ({ ownerId, uploadId }));
  const media = (await findOwnUploads(tx, wanted)).map((upload) => {
    if (upload?.kind === 'image' || upload?.kind === 'video') return upload;
    throw new Refusal(upload ? 'upload_wrong_kind' : 'not_found', { field });
  });
  const fault = faultOf[type](media);
  if (fault) throw new Refusal(fault, { field });
  return media;
}
