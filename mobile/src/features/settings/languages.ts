/** Each language in its own words, which no translation changes. Those of the interface come first. */
export const ownNames = {
  en: 'English',
  es: 'Español',
  id: 'Bahasa Indonesia',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  fil: 'Filipino',
  fr: 'Français',
  it: 'Italiano',
  sw: 'Kiswahili',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  fa: 'فارسی',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  th: 'ไทย',
  ko: '한국어',
  zh: '中文',
  ja: '日本語',
};
export type Language = keyof typeof ownNames;

const languages = Object.keys(ownNames) as Language[];

/** The listed language of a tag such as `pt-BR`. */
export function listedLanguage(tag: string): Language | undefined {
  const [base] = tag.toLowerCase().split('-');
  return languages.find((language) => language === base);
}

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase();
}

export function findLanguages(query: string, nameOf: (language: Language) => string): Language[] {
  const wanted = plain(query.trim());
  return languages.filter((language) =>
    plain(`${ownNames[language]} ${nameOf(language)}`).includes(wanted),
  );
}
