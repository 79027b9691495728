import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../ServicesContext';
import type {SettingName, Settings} from './settingsSchema';

export function useSetting<Name extends SettingName>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const {settings} = useServices();
  const value = useSyncExternalStore(settings.subscribe, () =>
    settings.get(name),
  );
  const setValue = useCallback(
    (nextValue: Settings[Name]) => settings.update({[name]: nextValue}),
    [settings, name],
  );
  return [value, setValue];
}
