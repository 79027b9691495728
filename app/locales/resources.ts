import deAuth from './de/auth.json';
import deCommon from './de/common.json';
import deErrors from './de/errors.json';
import deFailure from './de/failure.json';
import deMap from './de/map.json';
import deNavigation from './de/navigation.json';
import dePin from './de/pin.json';
import dePlaces from './de/places.json';
import dePortal from './de/portal.json';
import deReports from './de/reports.json';
import deRoutes from './de/routes.json';
import deTours from './de/tours.json';
import enAuth from './en/auth.json';
import enCommon from './en/common.json';
import enErrors from './en/errors.json';
import enFailure from './en/failure.json';
import enMap from './en/map.json';
import enNavigation from './en/navigation.json';
import enPin from './en/pin.json';
import enPlaces from './en/places.json';
import enPortal from './en/portal.json';
import enReports from './en/reports.json';
import enRoutes from './en/routes.json';
import enTours from './en/tours.json';

/** Each namespace is one JSON file per language, and the first segment of its keys: `t('common.cancel')`. */
export const en = {
  auth: enAuth,
  common: enCommon,
  errors: enErrors,
  failure: enFailure,
  map: enMap,
  navigation: enNavigation,
  pin: enPin,
  places: enPlaces,
  portal: enPortal,
  reports: enReports,
  routes: enRoutes,
  tours: enTours,
};

export const de: typeof en = {
  auth: deAuth,
  common: deCommon,
  errors: deErrors,
  failure: deFailure,
  map: deMap,
  navigation: deNavigation,
  pin: dePin,
  places: dePlaces,
  portal: dePortal,
  reports: deReports,
  routes: deRoutes,
  tours: deTours,
};
