import {useCallback, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../ui/showToast';
import {useServices} from '../ServicesContext';
import type {SettingName, Settings} from './settingsSchema';

/** When a write fails, the setter keeps the stored value and tells the user. */
export function useSetting<Name extends SettingName>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const {t} = useTranslation();
  const {settings} = useServices();
  const value = useSyncExternalStore(settings.subscribe, () =>
    settings.get(name),
  );
  const setValue = useCallback(
    (nextValue: Settings[Name]) => {
      try {
        settings.update({[name]: nextValue});
      } catch {
        showToast(t('failure.settingNotSaved'), 'error');
      }
    },
    [settings, name, t],
  );
  return [value, setValue];
}
