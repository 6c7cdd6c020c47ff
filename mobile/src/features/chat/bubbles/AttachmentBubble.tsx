import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { placeOf } from '../location/placeOf';
import type { Entry } from '../thread/timeline';
import { useBubbleStyles } from '../thread/useBubbleStyles';
import { FileSummary } from './FileSummary';
import { Picture } from './Picture';
import { Pin } from './Pin';
import { UploadRing } from './UploadRing';
import { Words } from './Words';

interface Props {
  entry: Entry;
  label: string;
  translation?: string;
  onOpen(): void;
  onOpenMenu(): void;
}

/** A photo, a video, a file or a pin. A tap opens it, and a long press opens its menu. */
export function AttachmentBubble({
  entry,
  label,
  translation,
  onOpen,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const { body, delivery, isMine, kind, media } = entry;
  const place = placeOf(entry);
  const Attached = kind === 'file' ? FileSummary : Picture;
  return (
    <View style={[styles.attachment, isMine && styles.atEnd]}>
      <Tappable
        aria-label={label}
        accessibilityActions={[{ name: 'longpress', label: t('chat.menu.title') }]}
        onAccessibilityAction={onOpenMenu}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={[styles.bubble, styles[isMine ? 'mine' : 'theirs'], styles.rim]}
      >
        {media && <Attached entry={entry} media={media} />}
        {place && <Pin entry={entry} place={place} />}
        {body ? (
          <View style={styles.inset}>
            <Words entry={entry} translation={translation} />
          </View>
        ) : null}
      </Tappable>
      {media && delivery === 'pending' && <UploadRing entry={entry} />}
    </View>
  );
}
