import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../app/hooks';
import { Tappable } from '../../../components/Tappable';
import { formatTime } from '../../../i18n/dates';
import { CallLine } from '../../calls/CallLine';
import { GiftLine } from '../../gifts/GiftLine';
import { AttachmentBubble } from '../bubbles/AttachmentBubble';
import { VoiceBubble } from '../bubbles/VoiceBubble';
import { Words } from '../bubbles/Words';
import { summarize } from '../summarize';
import { translations } from '../translation/translations';
import type { PlacedEntry } from './timeline';
import { useBubbleStyles } from './useBubbleStyles';

interface Props {
  entry: PlacedEntry;
  peerName: string;
  onOpen(): void;
  onOpenMenu(): void;
}

export function Bubble({ entry, peerName, onOpen, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const { id, byAgent, delivery, gift, isMine, kind, senderId } = entry;
  const translation = useAppSelector((state) => translations.selectors.shownText(state, id));
  const side = isMine ? 'mine' : 'theirs';
  const label = t(delivery ? 'chat.bubble.labelWithMark' : 'chat.bubble.label', {
    writer: t(`chat.writer.${side}.${byAgent ? 'agent' : 'person'}`, { name: peerName }),
    mark: delivery && t(`chat.delivery.${delivery}`),
    time: formatTime(entry.createdAt),
    body: summarize({ ...entry, body: translation ?? entry.body }, t),
  });
  const shared = { entry, label, onOpenMenu };

  if (kind === 'call' && senderId) return <CallLine message={{ ...entry, senderId }} />;
  if (gift) return <GiftLine gift={gift} isMine={isMine} createdAt={entry.createdAt} />;
  if (kind === 'voice') return <VoiceBubble {...shared} />;
  if (kind !== 'text') {
    return <AttachmentBubble {...shared} translation={translation} onOpen={onOpen} />;
  }
  return (
    <Tappable
      aria-label={label}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, styles[side], byAgent && styles.byAgent]}
    >
      <Words entry={entry} translation={translation} />
    </Tappable>
  );
}
