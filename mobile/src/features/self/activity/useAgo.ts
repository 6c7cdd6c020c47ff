import { useNow } from '../../../api/useNow';
import { formatAgo } from '../../../i18n/dates';

const RENEW_MS = 30_000;

export function useAgo(instant: string): string {
  return formatAgo(instant, useNow(RENEW_MS));
}
