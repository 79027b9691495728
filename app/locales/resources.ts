import deCommon from './de/common.json';
import deFailure from './de/failure.json';
import deNavigation from './de/navigation.json';
import enCommon from './en/common.json';
import enFailure from './en/failure.json';
import enNavigation from './en/navigation.json';

/** Each namespace is one JSON file per language, and the first segment of its keys: `t('common.cancel')`. */
export const en = {
  common: enCommon,
  failure: enFailure,
  navigation: enNavigation,
};

export const de: typeof en = {
  common: deCommon,
  failure: deFailure,
  navigation: deNavigation,
};
