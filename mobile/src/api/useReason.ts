import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Wording } from '../i18n/useWording';
import { toFailure, type Failure } from './failure';

type ReasonKey = Extract<ParseKeys, `${'failures' | 'refusals'}.${string}`>;

export function reasonKey({ code }: Failure): ReasonKey {
  if (code === 'unreachable') return 'failures.unreachable';
  if (code === 'file_not_kept') return 'failures.fileNotKept';
  if (code === 'unexpected') return 'failures.unexpected';
  return `refusals.${code}`;
}

/** The server's own words, for a refusal that is newer than the app. */
export function serverWords({ code, message }: Failure): string | undefined {
  return code === 'unexpected' ? message : undefined;
}

export function reasonOf(error: unknown): Wording {
  const failure = toFailure(error);
  return (t) => serverWords(failure) ?? t(reasonKey(failure));
}

/** Returns a function that puts any failure into words for the person. */
export function useReason(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => reasonOf(error)(t), [t]);
}
