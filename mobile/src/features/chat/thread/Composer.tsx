import { limits, messageBody, timings } from '@meanwhile/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { sayTyping, sendMessage } from '../state/chatThunks';
import { drafts } from '../state/drafts';

const MAX_LINES = 5;
const SHOW_LIMIT_WITHIN = 200;

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => drafts.selectors.in(state, conversationId));
  const { data: body } = messageBody.safeParse(draft);
  const room = limits.messageLength - draft.trim().length;
  const announceTyping = useThrottledCallback(
    () => dispatch(sayTyping(conversationId)),
    timings.typingRepeatMs,
    { trailing: false },
  );

  function write(text: string): void {
    dispatch(drafts.actions.changed({ conversationId, text }));
    if (text) announceTyping();
    else announceTyping.cancel();
  }

  function send(): void {
    if (!body) return;
    dispatch(sendMessage({ conversationId, kind: 'text', body }));
    write('');
  }

  return (
    <>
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
        <Input
          multiline
          maxLines={MAX_LINES}
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          value={draft}
          onChangeText={write}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('chat.composer.send')}
          disabled={!body}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  composer: {
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.lg + spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
