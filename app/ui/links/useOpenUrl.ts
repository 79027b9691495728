import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {showToast} from '../showToast';

/** Returns a function that hands a URL to another app, and shows a toast when no app takes it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {linking} = usePlatform();
  return url => {
    linking
      .openUrl(url)
      .catch(() => showToast(t('common.noAppForLink'), 'error'));
  };
}
