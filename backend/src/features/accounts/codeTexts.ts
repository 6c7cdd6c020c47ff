import type { InterfaceLanguage } from '@meanwhile/contract';

interface CodeTexts {
  subject: string;
  body(code: string, minutes: number): string;
}

export const codeTexts: Record<InterfaceLanguage, CodeTexts> = {
  en: {
    subject: 'Your Meanwhile sign-in code',
    body: (code, minutes) =>
      `${code} is your Meanwhile code. It works for ${minutes} minutes. Never share it with anyone.`,
  },
  es: {
    subject: 'Tu código de acceso a Meanwhile',
    // With an "ó" in it, one SMS holds only 70 characters.
    body: (code, minutes) =>
      `${code} es tu código de Meanwhile. Vale ${minutes} minutos. No lo compartas.`,
  },
};
