import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SelfBadge } from '../../../components/SelfBadge';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/dates';
import type { Entry } from './timeline';
import { useBubbleStyles } from './useBubbleStyles';

const marks = { pending: Clock, refused: CircleAlert, sent: Check, read: CheckCheck };

interface Props {
  entry: Entry;
  peerName: string;
  /** Left out where there is nothing to do with the message. */
  onOpenMenu?(): void;
}

export function Bubble({ entry, peerName, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const { body, byAgent, delivery, isMine } = entry;
  const side = isMine ? 'mine' : 'theirs';
  const isAccent = isMine && !byAgent;
  const quietTone = isAccent ? 'onAccent' : 'muted';
  const time = formatTime(entry.createdAt);
  const label = t(delivery ? 'chat.bubble.labelWithMark' : 'chat.bubble.label', {
    writer: t(`chat.writer.${side}.${byAgent ? 'agent' : 'person'}`, { name: peerName }),
    mark: delivery && t(`chat.delivery.${delivery}`),
    time,
    body,
  });
  const frame = [styles.bubble, styles[side], byAgent && styles.byAgent];

  const content = (
    <>
      {byAgent && (
        <View style={styles.badge}>
          <SelfBadge />
        </View>
      )}
      <Text tone={isAccent ? 'onAccent' : 'default'}>{body}</Text>
      <Row gap="xs" justify="flex-end">
        <Text variant="caption" tone={quietTone}>
          {time}
        </Text>
        {delivery && <Icon icon={marks[delivery]} size="xs" tone={quietTone} />}
      </Row>
    </>
  );

  return onOpenMenu ? (
    <Tappable aria-label={label} onPress={onOpenMenu} onLongPress={onOpenMenu} style={frame}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="article" aria-label={label} style={frame}>
      {content}
    </View>
  );
}
