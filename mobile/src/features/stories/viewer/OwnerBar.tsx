import type { Post } from '@meanwhile/contract';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../api/useNow';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { MINUTE_MS } from '../../../i18n/dates';
import { sizes, spacing } from '../../../theme/tokens';
import { GiftPill } from '../../gifts/GiftPill';
import { msLeft } from '../reels';

const HOUR_MS = 60 * MINUTE_MS;

export function OwnerBar({ story }: { story: Post }): ReactElement {
  const { t } = useTranslation();
  const hours = Math.max(Math.floor(msLeft(story, useNow(MINUTE_MS)) / HOUR_MS), 0);
  const { isHighlight, counts } = story;
  const tone = isHighlight ? 'accent' : 'muted';
  return (
    <Row gutter gap="md" justify="space-between" style={styles.bar}>
      <Row gap="sm">
        <Icon icon={Heart} tone={counts.likes ? 'danger' : 'muted'} />
        <Text variant="label">{t('stories.viewer.likes', { count: counts.likes })}</Text>
        <GiftPill post={story} />
      </Row>
      <Row gap="sm">
        <Icon icon={isHighlight ? Sparkles : Hourglass} size="sm" tone={tone} />
        <Text variant="small" tone={tone}>
          {isHighlight
            ? t('stories.viewer.highlight')
            : t('stories.viewer.hoursLeft', { count: hours })}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: sizes.field + spacing.lg } });
