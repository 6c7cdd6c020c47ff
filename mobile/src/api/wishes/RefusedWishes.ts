import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { useReason } from '../useReason';
import { wishes } from './wishes';

/** Says why a wish was refused, which may be long after its screen was left. */
export function RefusedWishes(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reasonFor = useReason();

  useEffect(() => {
    const listener = {
      actionCreator: wishes.actions.refused,
      effect({ payload: { wish, refusal } }: ReturnType<typeof wishes.actions.refused>): void {
        toast.error(t(`failures.wishes.${wish.kind}`, { reason: reasonFor(refusal) }));
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, reasonFor, t, toast]);

  return null;
}
