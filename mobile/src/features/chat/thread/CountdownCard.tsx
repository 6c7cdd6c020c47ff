import { timings } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TypingDots } from '../../../components/TypingDots';
import { useToast } from '../../../components/useToast';
import { formatDuration } from '../../../i18n/dates';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/tokens';
import { chatApi } from '../state/chatApi';
import { useTakeover } from '../useTakeover';
import { useTimeLeft } from '../useTimeLeft';

interface Props {
  threadId: string;
  replyDueAt: string;
}

export function CountdownCard({ threadId, replyDueAt }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const leftMs = useTimeLeft(replyDueAt);
  const { takeOver, isPending } = useTakeover(threadId);
  const [requestReply, { isLoading }] = chatApi.useReplyNowMutation();
  const isWriting = leftMs === 0;
  const time = formatDuration(leftMs);

  async function replyNow(): Promise<void> {
    const { error } = await requestReply(threadId);
    if (error) toast.error(reasonFor(error));
  }

  return (
    <Card tone="self" gap="md">
      <Row gap="md">
        <ProgressRing
          label={isWriting ? t('chat.list.writing') : t('chat.list.repliesIn', { time })}
          value={leftMs / timings.replyWaitMs}
        >
          {isWriting ? (
            <TypingDots tone="self" />
          ) : (
            <Text variant="tag" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {time}
            </Text>
          )}
        </ProgressRing>
        <Stack grow aria-live="polite">
          <Text variant="label">{t(isWriting ? 'chat.wait.writing' : 'chat.wait.title')}</Text>
          <Text variant="small" tone="muted">
            {t('chat.wait.private')}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm">
        {!isWriting && (
          <Button
            compact
            grow
            variant="secondary"
            label={t('chat.wait.replyNow')}
            accessibilityHint={t('chat.wait.replyNowHint')}
            loading={isLoading}
            onPress={replyNow}
          />
        )}
        <Button
          compact
          grow
          label={t('chat.takeover.takeOver')}
          loading={isPending}
          onPress={takeOver}
        />
      </Row>
    </Card>
  );
}
