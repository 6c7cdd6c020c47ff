import dayjs from 'dayjs';
import { useNow } from './useNow';

/** The date where the phone is, as `YYYY-MM-DD`. */
export function useToday(): string {
  return dayjs(useNow(60_000)).format('YYYY-MM-DD');
}
