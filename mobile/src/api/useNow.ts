import { useEffect, useState } from 'react';
import { useAppSelector } from '../app/hooks';
import { selectClockLeadMs } from './connectionSlice';

/** The server's time in milliseconds, renewed every `everyMs`. */
export function useNow(everyMs: number): number {
  const leadMs = useAppSelector(selectClockLeadMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const ticker = setInterval(() => setPhoneTime(Date.now()), everyMs);
    return () => clearInterval(ticker);
  }, [everyMs]);

  return phoneTime + leadMs;
}
