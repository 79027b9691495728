import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useFormatter} from './useFormatter';

/** Returns what a pure function needs to describe an item in the app's language and the town's time. */
export function useTextContext() {
  const {t} = useTranslation();
  return {t, formatter: useFormatter(), timeZone: useTimeZone()};
}

export type TextContext = ReturnType<typeof useTextContext>;
