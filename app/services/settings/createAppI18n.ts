import type {i18n as I18n} from 'i18next';

import {createI18n} from '../../locales/createI18n';
import {resolveLocale} from '../../locales/resolveLocale';
import type {PlatformServices} from '../../platform/PlatformServices';
import type {SettingsStore} from './settingsStore';

/** Returns an instance that follows the language setting, and the device's language at each lifecycle change. */
export function createAppI18n(
  {device, lifecycle}: Pick<PlatformServices, 'device' | 'lifecycle'>,
  settings: SettingsStore,
): I18n {
  const getLocale = () =>
    resolveLocale(device.getLanguageTags(), settings.get('localeOverride'));
  const i18n = createI18n(getLocale());

  function applyLocale(): void {
    const locale = getLocale();
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  }

  settings.subscribe(applyLocale);
  lifecycle.subscribe(applyLocale);
  return i18n;
}
