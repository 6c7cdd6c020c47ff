import type { RehearsalReply } from '@meanwhile/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { SelfBadge } from '../../components/SelfBadge';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useBubbleStyles } from '../chat/thread/useBubbleStyles';
import { SourceTags } from '../knowledge/SourceTags';

interface Props {
  answer: RehearsalReply;
  onTeach(): void;
  /** Only the latest question can be asked again. */
  onAskAgain?(): void;
}

export function RehearsedReply({
  answer: { reply, sources, needsYou, isReferral },
  onTeach,
  onAskAgain,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { bubble, theirs, byAgent, badge } = useBubbleStyles();
  if (reply === null) {
    return (
      <Text variant="small" tone="muted" align="center">
        {t('rehearsal.silent')}
      </Text>
    );
  }

  return (
    <Stack role="article" gap="sm">
      <Stack
        accessible
        aria-label={t('self.activity.replyLabel', { reply })}
        style={[bubble, theirs, byAgent]}
      >
        <Stack style={badge}>
          <SelfBadge />
        </Stack>
        <Text>{reply}</Text>
      </Stack>
      <SourceTags sources={sources} />
      {needsYou && (
        <Row gap="sm">
          <Tag tone="warning" label={t('common.needsYou')} />
          <Text variant="caption" tone="muted">
            {t('rehearsal.needsYou')}
          </Text>
        </Row>
      )}
      <Row wrap gap="sm">
        {!isReferral && (
          <Chip icon={GraduationCap} label={t('self.entry.teach')} onPress={onTeach} />
        )}
        {onAskAgain && (
          <Chip icon={RotateCw} label={t('rehearsal.askAgain')} onPress={onAskAgain} />
        )}
      </Row>
    </Stack>
  );
}
