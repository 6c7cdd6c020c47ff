import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../api/failure';
import { useReason } from '../../../api/useReason';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { askAgain } from '../../agentChat/questions';
import { cancelMessage } from '../state/chatThunks';
import { outbox } from '../state/outbox';
import { FailureLine } from './FailureLine';

interface Props {
  clientId: string;
  refusal: Failure;
}

export function RefusalLine({ clientId, refusal }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const question = useAppSelector((state) => outbox.selectors.one(state, clientId)?.question);
  const isRefunded = question && refusal.code === 'model_unavailable';
  // With a field, it is the attachment that is missing.
  const isGone = !question && refusal.code === 'not_found' && !refusal.field;
  const reason = isGone ? t('chat.gone.conversation') : reasonFor(refusal);

  function retry(): void {
    if (question) dispatch(askAgain(clientId));
    else dispatch(outbox.actions.retried(clientId));
  }

  return (
    <FailureLine
      isMine
      message={
        isRefunded
          ? t('agentChat.refunded', { count: question.price })
          : t('chat.notSent', { reason })
      }
      giveUp={{
        variant: 'danger',
        label: t('common.delete'),
        onPress: () => dispatch(cancelMessage(clientId)),
      }}
      onRetry={isGone ? undefined : retry}
    />
  );
}
