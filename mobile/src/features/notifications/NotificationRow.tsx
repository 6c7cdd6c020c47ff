import type { NotificationGroup, NotificationKind } from '@meanwhile/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { Glyph } from '../../components/Icon';
import { MarkIcon } from '../../components/MarkIcon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatTime } from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import type { Tone } from '../../theme/tones';
import { Faces } from './Faces';

const looks: Record<NotificationKind, { icon: Glyph; tone: Tone }> = {
  needs_you: { icon: Flag, tone: 'warning' },
  follow: { icon: UserPlus, tone: 'accent' },
  missed_call: { icon: PhoneMissed, tone: 'danger' },
  like: { icon: Heart, tone: 'accent' },
  reply_like: { icon: Heart, tone: 'accent' },
  repost: { icon: Repeat2, tone: 'accent' },
  reply: { icon: MessageCircle, tone: 'accent' },
  gift: { icon: Gift, tone: 'accent' },
  agent_reply: { icon: MarkIcon, tone: 'self' },
  payout_settled: { icon: Banknote, tone: 'accent' },
  payout_failed: { icon: Banknote, tone: 'danger' },
};

interface Props {
  group: NotificationGroup;
  isNew: boolean;
  onPress(): void;
}

export function NotificationRow({ group, isNew, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    actor,
    others: [second],
    otherCount,
  } = group;
  const name =
    group.kind === 'agent_reply'
      ? t('notifications.who.self', { name: actor.displayName })
      : group.kind.startsWith('payout_')
        ? t('notifications.who.payout')
        : actor.displayName;
  const names = { name, other: second?.displayName, count: otherCount };
  const who = second
    ? t(otherCount > 1 ? 'notifications.who.many' : 'notifications.who.two', names)
    : name;
  const did = t(`notifications.did.${group.kind}`, {
    // Calls are counted by how often, and the rest by how many people, for the verb to agree.
    count: group.kind === 'missed_call' ? group.times : otherCount + 1,
    context: group.postType ?? undefined,
  });
  const kind = t(`notifications.kind.${group.kind}`, { count: otherCount + 1 });
  const time = formatTime(group.createdAt);
  const label = t(isNew ? 'notifications.newLabel' : 'notifications.label', {
    kind,
    who,
    did,
    time,
  });
  const quote = group.quote && t('notifications.quote', { words: group.quote });

  return (
    <Card
      compact
      selected={isNew}
      aria-label={quote ? t('notifications.quotingLabel', { label, quote }) : label}
      onPress={onPress}
    >
      <Row gap="md" align="flex-start">
        <Faces front={actor} behind={second} />
        <Stack grow gap="xs">
          <Text variant="small" tone="muted" align="left" style={styles.sentence}>
            <Text variant="label">{who}</Text> {did}
          </Text>
          {quote ? (
            <Text variant="small" align="left" numberOfLines={2}>
              {quote}
            </Text>
          ) : null}
          <Row gap="xs" justify="space-between" wrap>
            <Tag {...looks[group.kind]} label={kind} />
            <Row gap="sm">
              <Text variant="caption" tone="muted">
                {time}
              </Text>
              {isNew && <View style={styles.dot} />}
            </Row>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  // Or a name in a right-to-left script would turn the whole sentence around.
  sentence: { writingDirection: 'ltr' },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
  },
}));
