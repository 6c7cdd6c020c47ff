import { interfaceLanguageOf } from '@meanwhile/contract';
import { useLayoutEffect } from 'react';
import { i18n } from './i18n';
import { phoneLocale } from './phoneLocale';

/** Keeps the interface in the account's language or, without one, in the phone's. */
export function useInterfaceLanguage(accountLanguage?: string): void {
  useLayoutEffect(() => {
    void i18n.changeLanguage(interfaceLanguageOf(accountLanguage ?? phoneLocale().language));
  }, [accountLanguage]);
}
