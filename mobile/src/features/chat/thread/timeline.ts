import type { Conversation, Media, Message } from '@meanwhile/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Failure } from '../../../api/failure';
import { dayOf, MINUTE_MS } from '../../../i18n/dates';
import type { Unsent } from '../state/outbox';

const GROUP_WITHIN_MS = 5 * MINUTE_MS;

export type Delivery = 'pending' | 'refused' | 'sent' | 'read';

/** A message as the chat draws it. Until the server has it, `media` points at files on the phone. */
export interface Entry extends Omit<Message, 'id' | 'conversationId' | 'seq' | 'senderId'> {
  /** Missing until the server has stored it. */
  id?: string;
  senderId?: string;
  isMine: boolean;
  delivery?: Delivery;
  refusal?: Failure;
  startsUnread?: boolean;
}

export interface PlacedEntry extends Entry {
  /** The same before and after delivery. */
  rowKey: string;
  startsDay: boolean;
  startsGroup: boolean;
}

interface Reading extends Pick<Conversation, 'peerReadSeq'> {
  peerId: string;
  /** The first message that was unread when the chat was opened. */
  unreadId?: string;
}

export function buildTimeline(
  messages: Message[],
  unsent: Unsent[],
  { peerId, peerReadSeq, unreadId }: Reading,
): PlacedEntry[] {
  const stored = messages.map(({ seq, conversationId: _id, ...message }): Entry => {
    if (message.senderId === peerId) {
      return { ...message, isMine: false, startsUnread: message.id === unreadId };
    }
    return { ...message, isMine: true, delivery: seq <= peerReadSeq ? 'read' : 'sent' };
  });
  const delivered = new Set(stored.filter((one) => one.isMine).map((one) => one.clientId));
  const waiting = unsent
    .filter(({ message }) => !delivered.has(message.clientId))
    .map((one) => toEntry(one));
  return [...stored, ...waiting].map((entry, index, all) => place(entry, all[index - 1]));
}

function localMedia({ message: { kind }, file, poster }: Unsent): Media | null {
  if (!file || kind === 'text' || kind === 'location') return null;
  return {
    url: file.uri,
    kind: kind === 'voice' ? 'audio' : kind,
    name: kind === 'file' ? file.name : null,
    bytes: file.bytes ?? 0,
    width: file.width ?? null,
    height: file.height ?? null,
    durationSec: file.durationMs ? file.durationMs / 1000 : null,
    thumbnailUrl: (kind === 'image' ? file : poster)?.uri ?? null,
    placeholder: null,
  };
}

// Memoized so that `media` stays the same object, and its row is not drawn again.
export const toEntry = weakMapMemoize((unsent: Unsent): Entry => {
  const { message, writtenAt, refusal } = unsent;
  const { clientId, kind, body, waveform = null, lat = null, lng = null } = message;
  const media = localMedia(unsent);
  return {
    clientId,
    kind,
    body,
    media,
    mediaUrl: media?.url ?? null,
    waveform,
    lat,
    lng,
    lang: null,
    call: null,
    gift: null,
    createdAt: writtenAt,
    byAgent: false,
    isMine: true,
    delivery: refusal ? 'refused' : 'pending',
    refusal,
  };
});

function place(entry: Entry, previous: Entry | undefined): PlacedEntry {
  const rowKey = `${entry.isMine ? 'mine' : 'theirs'}:${entry.clientId}`;
  if (!previous || dayOf(previous.createdAt) !== dayOf(entry.createdAt)) {
    return { ...entry, rowKey, startsDay: true, startsGroup: true };
  }
  const isSameWriter = previous.isMine === entry.isMine && previous.byAgent === entry.byAgent;
  const pauseMs = Date.parse(entry.createdAt) - Date.parse(previous.createdAt);
  return {
    ...entry,
    rowKey,
    startsDay: false,
    startsGroup: !isSameWriter || pauseMs > GROUP_WITHIN_MS || Boolean(entry.startsUnread),
  };
}
