import { limits, Refusal, type MessageKind } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import { findOwnUploads, type StoredMedia } from '../uploads/service';

interface Attaching {
  senderId: string;
  kind: MessageKind;
  uploadId?: string;
}

const field = 'uploadId';

/** The upload if it may be sent as this kind of message, or else why not. Any may go as a file. */
export function checkAttachment(kind: MessageKind, media?: StoredMedia): StoredMedia | Refusal {
  if (!media) return new Refusal('not_found', { field });
  if (kind === 'file') return media;
  if (media.kind !== (kind === 'voice' ? 'audio' : kind)) {
    return new Refusal('upload_wrong_kind', { field });
  }
  // A recorder that is stopped at the limit runs a little over it.
  const isTooLong = kind === 'voice' && Math.floor(media.durationSec ?? 0) > limits.voiceNoteSec;
  return isTooLong ? new Refusal('voice_too_long', { field }) : media;
}

/** Has an entry for each message that names an upload. Costs no query if none does. */
export async function findAttachments(
  tx: Transaction,
  messages: Attaching[],
): Promise<Map<Attaching, StoredMedia | Refusal>> {
  const wanted = messages.flatMap((message) =>
    message.uploadId ? { message, ownerId: message.senderId, uploadId: message.uploadId } : [],
  );
  const uploads = await findOwnUploads(tx, wanted);
  return new Map(
    wanted.map(({ message }, index) => [message, checkAttachment(message.kind, uploads[index])]),
  );
}
