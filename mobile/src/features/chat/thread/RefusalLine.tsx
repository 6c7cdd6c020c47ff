import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../api/failure';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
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
  return (
    <FailureLine
      isMine
      message={t('chat.notSent', { reason: reasonFor(refusal) })}
      giveUp={{
        variant: 'danger',
        label: t('common.delete'),
        onPress: () => dispatch(cancelMessage(clientId)),
      }}
      onRetry={() => dispatch(outbox.actions.retried(clientId))}
    />
  );
}
