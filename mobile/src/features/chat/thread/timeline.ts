import type { Conversation, Message } from '@meanwhile/contract';
import type { Failure } from '../../../api/failure';
import { dayOf, MINUTE_MS } from '../../../i18n/dates';
import type { Unsent } from '../state/outbox';

const GROUP_WITHIN_MS = 5 * MINUTE_MS;

export type Delivery = 'pending' | 'refused' | 'sent' | 'read';

/** A message as the chat draws it, whether or not the server has it yet. */
export interface Entry extends Pick<
  Message,
  'clientId' | 'kind' | 'body' | 'byAgent' | 'createdAt'
> {
  /** Missing until the server has stored it. */
  id?: string;
  isMine: boolean;
  delivery?: Delivery;
  refusal?: Failure;
}

export interface PlacedEntry extends Entry {
  /** The same before and after delivery. */
  rowKey: string;
  startsDay: boolean;
  startsGroup: boolean;
}

export function buildTimeline(
  messages: Message[],
  unsent: Unsent[],
  { peerId, peerReadSeq }: { peerId: string } & Pick<Conversation, 'peerReadSeq'>,
): PlacedEntry[] {
  const stored = messages.map(({ senderId, seq, conversationId: _id, ...message }): Entry => {
    if (senderId === peerId) return { ...message, isMine: false };
    return { ...message, isMine: true, delivery: seq <= peerReadSeq ? 'read' : 'sent' };
  });
  const delivered = new Set(stored.filter((one) => one.isMine).map((one) => one.clientId));
  const waiting = unsent.filter(({ message }) => !delivered.has(message.clientId)).map(toEntry);
  return [...stored, ...waiting].map((entry, index, all) => place(entry, all[index - 1]));
}

function toEntry({ message: { clientId, kind, body }, writtenAt, refusal }: Unsent): Entry {
  const delivery = refusal ? 'refused' : 'pending';
  return {
    clientId,
    kind,
    body,
    createdAt: writtenAt,
    byAgent: false,
    isMine: true,
    delivery,
    refusal,
  };
}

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
    startsGroup: !isSameWriter || pauseMs > GROUP_WITHIN_MS,
  };
}
