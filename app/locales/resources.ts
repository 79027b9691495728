import {
  IMPORT_ISSUE_TEMPLATES,
  type ImportIssueCode,
} from '@townbell/domain/imports/importIssue';

import deAr from './de/ar.json';
import deAuth from './de/auth.json';
import deBusiness from './de/business.json';
import deCommon from './de/common.json';
import deContent from './de/content.json';
import deEditors from './de/editors.json';
import deErrors from './de/errors.json';
import deEvents from './de/events.json';
import deFailure from './de/failure.json';
import deHome from './de/home.json';
import deImports from './de/imports.json';
import deLegal from './de/legal.json';
import deMap from './de/map.json';
import deMore from './de/more.json';
import deNavigation from './de/navigation.json';
import deNews from './de/news.json';
import deNewsEditor from './de/newsEditor.json';
import deNotifications from './de/notifications.json';
import deOffers from './de/offers.json';
import deOfflineData from './de/offlineData.json';
import dePin from './de/pin.json';
import dePlaces from './de/places.json';
import dePortal from './de/portal.json';
import deReports from './de/reports.json';
import deRoutes from './de/routes.json';
import deSaved from './de/saved.json';
import deSearch from './de/search.json';
import deStaff from './de/staff.json';
import deSync from './de/sync.json';
import deTours from './de/tours.json';
import deWebsite from './de/website.json';
import enAr from './en/ar.json';
import enAuth from './en/auth.json';
import enBusiness from './en/business.json';
import enCommon from './en/common.json';
import enContent from './en/content.json';
import enEditors from './en/editors.json';
import enErrors from './en/errors.json';
import enEvents from './en/events.json';
import enFailure from './en/failure.json';
import enHome from './en/home.json';
import enImports from './en/imports.json';
import enLegal from './en/legal.json';
import enMap from './en/map.json';
import enMore from './en/more.json';
import enNavigation from './en/navigation.json';
import enNews from './en/news.json';
import enNewsEditor from './en/newsEditor.json';
import enNotifications from './en/notifications.json';
import enOffers from './en/offers.json';
import enOfflineData from './en/offlineData.json';
import enPin from './en/pin.json';
import enPlaces from './en/places.json';
import enPortal from './en/portal.json';
import enReports from './en/reports.json';
import enRoutes from './en/routes.json';
import enSaved from './en/saved.json';
import enSearch from './en/search.json';
import enStaff from './en/staff.json';
import enSync from './en/sync.json';
import enTours from './en/tours.json';
import enWebsite from './en/website.json';

/** Each namespace is one JSON file per language, and the first segment of its keys: `t('common.cancel')`. */
export const en = {
  ar: enAr,
  auth: enAuth,
  business: enBusiness,
  common: enCommon,
  content: enContent,
  editors: enEditors,
  errors: enErrors,
  events: enEvents,
  failure: enFailure,
  home: enHome,
  imports: {
    ...enImports,
    issues: IMPORT_ISSUE_TEMPLATES as Record<ImportIssueCode, string>,
  },
  legal: enLegal,
  map: enMap,
  more: enMore,
  navigation: enNavigation,
  news: enNews,
  offers: enOffers,
  newsEditor: enNewsEditor,
  notifications: enNotifications,
  offlineData: enOfflineData,
  pin: enPin,
  places: enPlaces,
  portal: enPortal,
  reports: enReports,
  routes: enRoutes,
  saved: enSaved,
  search: enSearch,
  staff: enStaff,
  sync: enSync,
  tours: enTours,
  website: enWebsite,
};

export const de: typeof en = {
  ar: deAr,
  auth: deAuth,
  business: deBusiness,
  common: deCommon,
  content: deContent,
  editors: deEditors,
  errors: deErrors,
  events: deEvents,
  failure: deFailure,
  home: deHome,
  imports: deImports,
  legal: deLegal,
  map: deMap,
  more: deMore,
  navigation: deNavigation,
  news: deNews,
  offers: deOffers,
  newsEditor: deNewsEditor,
  notifications: deNotifications,
  offlineData: deOfflineData,
  pin: dePin,
  places: dePlaces,
  portal: dePortal,
  reports: deReports,
  routes: deRoutes,
  saved: deSaved,
  search: deSearch,
  staff: deStaff,
  sync: deSync,
  tours: deTours,
  website: deWebsite,
};
