import type { PushTopic } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Reply from 'lucide-react-native/icons/reply';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReason } from '../../api/useReason';
import type { Glyph } from '../../components/Icon';
import { MarkIcon } from '../../components/MarkIcon';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { Toggle } from '../../components/Toggle';
import { useToast } from '../../components/useToast';
import { sizes, spacing } from '../../theme/tokens';
import { settingsApi } from './settingsApi';

const icons: Record<PushTopic, Glyph> = {
  messages: MessageCircle,
  needsYou: MarkIcon,
  missedCalls: PhoneMissed,
  replies: Reply,
  reactions: Heart,
  follows: UserPlus,
  gifts: Gift,
  payouts: Landmark,
};

export function TopicToggle({ topic, isOn }: { topic: PushTopic; isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const [choose, { isLoading, originalArgs }] = settingsApi.useSetNotificationChoiceMutation();
  const title = t(`settings.notifications.topics.${topic}.title`);

  async function save(value: boolean): Promise<void> {
    if (isLoading) return;
    const { error } = await choose({ topic, isOn: value });
    if (error) toast.error(reasonFor(error));
  }

  return (
    <Toggle
      label={title}
      value={isLoading && originalArgs ? originalArgs.isOn : isOn}
      onValueChange={save}
    >
      <Row grow style={styles.row}>
        <RowSummary
          icon={icons[topic]}
          tone={topic === 'needsYou' ? 'self' : 'accent'}
          title={title}
          subtitle={t(`settings.notifications.topics.${topic}.hint`)}
        />
      </Row>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.sheetRow, paddingVertical: spacing.xs },
});
