import type { Message } from '@meanwhile/contract';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatTime } from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import { selectMyId } from '../session/sessionSlice';
import { modeIcons } from './modeIcons';

interface Props {
  message: Pick<Message, 'call' | 'senderId' | 'createdAt'>;
}

/** What a call leaves in the chat, on the caller's side. */
export function CallLine({ message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMine = useAppSelector(selectMyId) === message.senderId;
  if (!message.call) return null;

  const { mode, state, durationSec } = message.call;
  const wasMissed = state === 'missed' && !isMine;
  const outcome = {
    ended: t('calls.lasted', { duration: formatDuration(durationSec * 1000) }),
    declined: t('calls.phase.declined'),
    missed: t('calls.phase.unanswered'),
  }[state];
  const time = formatTime(message.createdAt);

  return (
    <Row accessible gap="md" style={[styles.line, isMine && styles.mine]}>
      <IconDisc
        icon={wasMissed ? PhoneMissed : modeIcons[mode]}
        tone={wasMissed ? 'danger' : 'accent'}
      />
      <Stack style={styles.words}>
        <Text variant="label">{t(`calls.${wasMissed ? 'missed' : 'mode'}.${mode}`)}</Text>
        {!wasMissed && (
          <Text variant="caption" tone="muted">
            {outcome}
          </Text>
        )}
      </Stack>
      <Text variant="caption" tone="muted" style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  line: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.bubble,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end' },
  words: { flexShrink: 1 },
  time: { alignSelf: 'flex-end', flexShrink: 0 },
}));
