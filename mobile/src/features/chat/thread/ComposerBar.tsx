import { limits, messageBody } from '@meanwhile/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { MicButton } from '../../voice/MicButton';
import { MicNotices } from '../../voice/MicNotices';
import { RecordingGuard } from '../../voice/RecordingGuard';
import { RecordingStrip } from '../../voice/RecordingStrip';
import type { Recorded } from '../../voice/take';
import { useMicButton } from '../../voice/useMicButton';

const MAX_LINES = 5;
const SHOW_LIMIT_WITHIN = 200;

interface Props {
  draft: string;
  /** Typing goes on, but nothing can be sent yet. */
  isHeld?: boolean;
  /** Something goes with the message, so it needs no words. */
  hasAttachment?: boolean;
  isDictation?: boolean;
  /** A button before the field. */
  leading?: ReactNode;
  onWrite(text: string): void;
  onSend(body: string): void;
  /** With this, a microphone stands in for the send button while the field is empty. */
  onRecorded?(recorded: Recorded): void;
}

export function ComposerBar({
  draft,
  isHeld,
  hasAttachment,
  isDictation,
  leading,
  onWrite,
  onSend,
  onRecorded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mic = useMicButton(onRecorded);
  const body = hasAttachment && !draft.trim() ? '' : messageBody.safeParse(draft).data;
  const room = limits.messageLength - draft.trim().length;

  function send(): void {
    if (body === undefined) return;
    onSend(body);
    onWrite('');
  }

  return (
    <>
      <MicNotices mic={mic} />
      {onRecorded && <RecordingGuard mic={mic} />}
      {room <= SHOW_LIMIT_WITHIN && (
        <Text
          aria-live="polite"
          variant="caption"
          align="center"
          tone={room < 0 ? 'danger' : 'muted'}
        >
          {t(room < 0 ? 'chat.composer.over' : 'chat.composer.left', {
            count: Math.abs(room),
            limit: limits.messageLength,
          })}
        </Text>
      )}
      <Row gap="sm" align="flex-end" style={styles.composer}>
        <Row grow gap="sm" align="flex-end" style={mic.meter && styles.hidden}>
          {leading ?? <View style={styles.indent} />}
          <Input
            multiline
            maxLines={MAX_LINES}
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={draft}
            onChangeText={onWrite}
          />
        </Row>
        {mic.meter && <RecordingStrip mic={mic} meter={mic.meter} />}
        {onRecorded && (mic.meter || !(draft || hasAttachment)) ? (
          <MicButton mic={mic} isDictation={isDictation} />
        ) : (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('chat.composer.send')}
            disabled={body === undefined || isHeld}
            onPress={send}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  hidden: { display: 'none' },
  indent: { width: spacing.xs + spacing.xxs },
  composer: {
    padding: spacing.xs + spacing.xxs,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
