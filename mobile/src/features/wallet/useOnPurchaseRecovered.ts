import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { purchaseRecovered } from './purchases';

export function useOnPurchaseRecovered(onRecovered: () => void): void {
  const dispatch = useAppDispatch();
  const report = useEffectEvent(onRecovered);
  useEffect(() => {
    const listener = { actionCreator: purchaseRecovered, effect: (): void => report() };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch]);
}
