import {type Locale, LOCALES} from '@townbell/domain/municipality/locale';

/** Returns `override`, or else the first supported language of the BCP 47 `languageTags`, or else English. */
export function resolveLocale(
  languageTags: readonly string[],
  override: Locale | null = null,
): Locale {
  const deviceLocale = languageTags
    .map(tag => LOCALES.find(locale => locale === tag.split('-')[0]))
    .find(locale => locale !== undefined);
  return override ?? deviceLocale ?? 'en';
}
