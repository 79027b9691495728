import type {Locale} from '@townbell/domain/municipality/locale';
import {createInstance, type i18n} from 'i18next';

import {de, en} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/**
 * Returns an initialised instance, which also works without a mounted app.
 * Hermes has no Intl.PluralRules. i18next then selects `_one` for 1 and `_other` for the rest, which is the rule of
 * English and German; a language with another rule needs a polyfill.
 */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: {en: {translation: en}, de: {translation: de}},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show its entities.
    interpolation: {escapeValue: false},
  });
  return instance;
}
