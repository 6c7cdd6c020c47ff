import { useTranslation } from 'react-i18next';
import { useNow } from '../api/useNow';
import { formatAgo } from './dates';

const RENEW_MS = 30_000;

export function useAgo(instant: string): string {
  // Redraws when the language changes.
  useTranslation();
  return formatAgo(instant, useNow(RENEW_MS));
}
