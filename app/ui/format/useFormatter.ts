import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../locales/useLocale';
import {useTimeZone} from '../../services/content/useMunicipality';
import {useToday} from '../../services/device/useToday';
import {createDateFormatter} from './dateFormatter';
import {createNumberFormatter} from './numberFormatter';

/** Returns the formatting functions for the app's language and the town's time zone. */
export function useFormatter() {
  const {t} = useTranslation();
  const locale = useLocale();
  const timeZone = useTimeZone();
  const today = useToday();

  return useMemo(
    () => ({
      ...createDateFormatter({locale, timeZone, today, t}),
      ...createNumberFormatter(locale),
    }),
    [locale, timeZone, today, t],
  );
}

export type Formatter = ReturnType<typeof useFormatter>;
