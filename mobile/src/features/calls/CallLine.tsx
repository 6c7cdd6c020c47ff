import type { Message } from '@meanwhile/contract';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { IconDisc } from '../../components/IconDisc';
import { formatDuration } from '../../i18n/dates';
import { EventLine } from '../chat/thread/EventLine';
import { selectMyId } from '../session/sessionSlice';
import { modeIcons } from './modeIcons';

interface Props {
  message: Pick<Message, 'call' | 'senderId' | 'createdAt'>;
}

/** What a call leaves in the chat, on the caller's side. */
export function CallLine({ message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isMine = useAppSelector(selectMyId) === message.senderId;
  if (!message.call) return null;

  const { mode, state, durationSec } = message.call;
  const wasMissed = state === 'missed' && !isMine;
  const outcome = {
    ended: t('calls.lasted', { duration: formatDuration(durationSec * 1000) }),
    declined: t('calls.phase.declined'),
    missed: t('calls.phase.unanswered'),
  }[state];

  return (
    <EventLine
      picture={
        <IconDisc
          icon={wasMissed ? PhoneMissed : modeIcons[mode]}
          tone={wasMissed ? 'danger' : 'accent'}
        />
      }
      title={t(`calls.${wasMissed ? 'missed' : 'mode'}.${mode}`)}
      detail={wasMissed ? undefined : outcome}
      isMine={isMine}
      createdAt={message.createdAt}
    />
  );
}
