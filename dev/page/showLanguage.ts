import { i18n } from '@meanwhile/mobile/src/i18n/i18n';

declare global {
  interface Window {
    /** Lets `npm run screens` picture a screen in another language, leaving the account alone. */
    showLanguage(language: string): Promise<void>;
  }
}

window.showLanguage = async (language) => {
  await i18n.changeLanguage(language);
};
