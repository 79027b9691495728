import type {Locale} from '@townbell/domain/municipality/locale';
import {useTranslation} from 'react-i18next';

import {resolveLocale} from './resolveLocale';

/** Returns the language that the app is showing. */
export function useLocale(): Locale {
  const {i18n} = useTranslation();
  return resolveLocale([i18n.language]);
}
