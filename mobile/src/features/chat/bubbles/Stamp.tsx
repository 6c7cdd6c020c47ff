import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/dates';
import type { Tone } from '../../../theme/tones';
import type { Entry } from '../thread/timeline';
import { inkOf } from './inkOf';

const marks = { pending: Clock, refused: CircleAlert, sent: Check, read: CheckCheck };

interface Props {
  entry: Entry;
  tone?: Tone;
  isTranslated?: boolean;
}

/** The time and the delivery mark in a bubble's corner. */
export function Stamp({ entry, tone = inkOf(entry).quiet, isTranslated }: Props): ReactElement {
  const { t } = useTranslation();
  const time = formatTime(entry.createdAt);
  return (
    <Row gap="xs" justify="flex-end" style={styles.stamp}>
      <Text variant="caption" tone={tone}>
        {isTranslated ? t('chat.translation.stamp', { time }) : time}
      </Text>
      {entry.delivery && <Icon icon={marks[entry.delivery]} size="xs" tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({ stamp: { marginLeft: 'auto', pointerEvents: 'none' } });
