import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Notice } from '../../components/Notice';
import { MINUTE_MS } from '../../i18n/dates';
import { useIsAdult } from '../session/useIsAdult';
import { agentChats } from './agentChats';

const REMIND_EVERY_MS = 3 * 60 * MINUTE_MS;

/** For minors: in their first Agent Chat, and then every three hours in whichever is open. */
export function BreakReminder(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAdult = useIsAdult();
  const now = useNow(MINUTE_MS);
  const remindedAt = useAppSelector(agentChats.selectors.remindedAt);
  if (isAdult || now - remindedAt < REMIND_EVERY_MS) return null;
  return (
    <Notice
      icon={Coffee}
      message={t('agentChat.takeABreak')}
      action={{
        label: t('agentChat.gotIt'),
        onPress: () => dispatch(agentChats.actions.remindedOfBreak(now)),
      }}
    />
  );
}
