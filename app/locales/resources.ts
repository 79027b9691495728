import deCommon from './de/common.json';
import deErrors from './de/errors.json';
import deFailure from './de/failure.json';
import deNavigation from './de/navigation.json';
import dePlaces from './de/places.json';
import enCommon from './en/common.json';
import enErrors from './en/errors.json';
import enFailure from './en/failure.json';
import enNavigation from './en/navigation.json';
import enPlaces from './en/places.json';

/** Each namespace is one JSON file per language, and the first segment of its keys: `t('common.cancel')`. */
export const en = {
  common: enCommon,
  errors: enErrors,
  failure: enFailure,
  navigation: enNavigation,
  places: enPlaces,
};

export const de: typeof en = {
  common: deCommon,
  errors: deErrors,
  failure: deFailure,
  navigation: deNavigation,
  places: dePlaces,
};
