// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { InterfaceLanguage } from '@meanwhile/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import { withManyForms, type TextTree } from './withManyForms';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<InterfaceLanguage, { translation: TextTree }> = {
  en: { translation: en },
  es: { translation: withManyForms(es) },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  initAsync: false,
  // React never treats a string as markup.
  interpolation: { escapeValue: false },
});
