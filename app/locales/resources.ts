import deCommon from './de/common.json';
import deNavigation from './de/navigation.json';
import enCommon from './en/common.json';
import enNavigation from './en/navigation.json';

/** Each namespace is one JSON file per language, and the first segment of its keys: `t('common.cancel')`. */
export const en = {
  common: enCommon,
  navigation: enNavigation,
};

export const de: typeof en = {
  common: deCommon,
  navigation: deNavigation,
};
