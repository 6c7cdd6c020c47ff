import { accountFields } from '@meanwhile/contract';
import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { useWording } from '../../i18n/useWording';
import { deleteAccount } from '../session/sessionThunks';

interface Deletion {
  field: { value: string; onChangeText(text: string): void };
  refusal?: string;
  isReady: boolean;
  isDeleting: boolean;
  confirm(): void;
}

export function useDeleteAccount(handle: string): Deletion {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [reason, setReason] = useWording();
  const [isDeleting, startDeleting] = useTransition();
  return {
    field: { value: typed, onChangeText: setTyped },
    refusal: reason,
    isReady: accountFields.handle.safeParse(typed).data === handle,
    isDeleting,
    confirm() {
      setReason(undefined);
      startDeleting(() =>
        dispatch(deleteAccount(typed)).then(
          () => toast.show(t('settings.deletion.done')),
          (error) => setReason(reasonOf(error)),
        ),
      );
    },
  };
}
