import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../api/useNow';
import { formatDay, formatTime, MINUTE_MS } from '../../../i18n/dates';
import { MediaViewer } from '../../media/viewer/MediaViewer';
import { MessageSheet } from './MessageSheet';
import type { PlacedEntry } from './timeline';
import type { MessageActions, Overlay } from './useMessageActions';

interface Props {
  conversationId: string;
  peer: Person;
  timeline: PlacedEntry[];
  overlay: Overlay;
  actions: MessageActions;
}

export function MessageOverlay({
  conversationId,
  peer,
  timeline,
  overlay,
  actions,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const entry = timeline.find(({ rowKey }) => rowKey === overlay.rowKey);
  if (!entry) return null;

  const { createdAt, isMine, media } = entry;
  return overlay.kind === 'viewer' && media ? (
    <MediaViewer
      media={media}
      title={isMine ? t('chat.writer.mine.person') : peer.displayName}
      subtitle={t('chat.sentAt', { day: formatDay(createdAt, now), time: formatTime(createdAt) })}
      onClose={actions.close}
    />
  ) : (
    <MessageSheet conversationId={conversationId} peer={peer} entry={entry} actions={actions} />
  );
}
