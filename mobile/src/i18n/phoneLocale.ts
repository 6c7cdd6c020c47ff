import { accountFields } from '@meanwhile/contract';

/** A value that the server would refuse is left out, since the person could not mend it. */
export function phoneLocale(): { language?: string; timeZone?: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const [withoutExtensions] = locale.split('-u-');
  return {
    language: accountFields.language.safeParse(withoutExtensions).data,
    timeZone: accountFields.timeZone.safeParse(timeZone).data,
  };
}
