import {sqliteTable} from 'drizzle-orm/sqlite-core';

import {
  createEventColumns,
  createNewsColumns,
  createOfferColumns,
  createPlaceColumns,
  createRouteColumns,
  createTourColumns,
} from '../content/contentTables';

// These tables hold the rows of one sync page until its transaction copies them to the content tables.

export const stagedPlaces = sqliteTable('staged_places', createPlaceColumns());
export const stagedNews = sqliteTable('staged_news', createNewsColumns());
export const stagedEvents = sqliteTable('staged_events', createEventColumns());
export const stagedRoutes = sqliteTable('staged_routes', createRouteColumns());
export const stagedTours = sqliteTable('staged_tours', createTourColumns());
export const stagedOffers = sqliteTable('staged_offers', createOfferColumns());

export const STAGING_TABLES = {
  place: stagedPlaces,
  news: stagedNews,
  event: stagedEvents,
  route: stagedRoutes,
  tour: stagedTours,
  offer: stagedOffers,
};
