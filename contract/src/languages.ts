/** The languages that the app and the server have words in. Translation can target any other. */
export const interfaceLanguages = ['en', 'es'] as const;
export type InterfaceLanguage = (typeof interfaceLanguages)[number];

/** Takes a tag such as `es-MX`, and falls back to English. */
export function interfaceLanguageOf(tag = ''): InterfaceLanguage {
  const [language] = tag.toLowerCase().split('-');
  return interfaceLanguages.find((known) => known === language) ?? 'en';
}
