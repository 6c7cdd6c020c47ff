import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Something to say, not yet put into a language. */
export type Wording = (t: TFunction) => string;

/** State for words that stay on screen, so that they follow a change of language. */
export function useWording(): [string | undefined, (wording: Wording | undefined) => void] {
  const { t } = useTranslation();
  const [wording, setWording] = useState<Wording>();
  return [wording?.(t), (next) => setWording(() => next)];
}
