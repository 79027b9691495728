import type {ContentByType} from '@townbell/domain/content/contentTypes';
import type {PlaceCategory} from '@townbell/domain/content/place';
import type {RouteType} from '@townbell/domain/content/route';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

// Only sync writes these tables. `item` is the complete item; the other columns are copies for filters, sorting and
// light lists. `item` comes last, so that SQLite reads the others without its overflow pages. Instants are UTC
// ISO strings, which sort as text.

function createSharedColumns() {
  return {
    id: text('id').primaryKey(),
    /** The full download that last wrote the row. */
    generation: integer('generation').notNull(),
    /** The result of `createSearchKey`. */
    searchKey: text('search_key').notNull(),
    /** The media URLs whose thumbnails are kept offline. */
    imageUrls: text('image_urls', {mode: 'json'}).$type<string[]>().notNull(),
  };
}

function createItemColumn<Type extends keyof ContentByType>() {
  return text('item', {mode: 'json'}).$type<ContentByType[Type]>().notNull();
}

export function createPlaceColumns() {
  return {
    ...createSharedColumns(),
    name: text('name').notNull(),
    category: text('category').$type<PlaceCategory>().notNull(),
    address: text('address').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    item: createItemColumn<'place'>(),
  };
}

export const places = sqliteTable('places', createPlaceColumns());

export function createNewsColumns() {
  return {
    ...createSharedColumns(),
    publishedAt: text('published_at').notNull(),
    warningExpiresAt: text('warning_expires_at'),
    item: createItemColumn<'news'>(),
  };
}

export const news = sqliteTable('news', createNewsColumns(), table => [
  index('news_published_at').on(table.publishedAt, table.id),
  index('news_warning_expires_at').on(table.warningExpiresAt),
]);

export function createEventColumns() {
  return {
    ...createSharedColumns(),
    startsAt: text('starts_at').notNull(),
    endsAt: text('ends_at').notNull(),
    category: text('category').notNull(),
    placeId: text('place_id'),
    item: createItemColumn<'event'>(),
  };
}

export const events = sqliteTable('events', createEventColumns(), table => [
  index('events_starts_at').on(table.startsAt, table.endsAt),
  index('events_place_id').on(table.placeId),
]);

export function createRouteColumns() {
  return {
    ...createSharedColumns(),
    name: text('name').notNull(),
    type: text('type').$type<RouteType>().notNull(),
    lengthKm: real('length_km').notNull(),
    ascentM: real('ascent_m').notNull(),
    item: createItemColumn<'route'>(),
  };
}

export const routes = sqliteTable('routes', createRouteColumns());

export function createTourColumns() {
  return {
    ...createSharedColumns(),
    name: text('name').notNull(),
    item: createItemColumn<'tour'>(),
  };
}

export const tours = sqliteTable('tours', createTourColumns());

export function createOfferColumns() {
  return {
    ...createSharedColumns(),
    placeId: text('place_id').notNull(),
    startsAt: text('starts_at').notNull(),
    endsAt: text('ends_at').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    item: createItemColumn<'offer'>(),
  };
}

export const offers = sqliteTable('offers', createOfferColumns(), table => [
  index('offers_place_id').on(table.placeId),
  index('offers_ends_at').on(table.endsAt),
]);

export const CONTENT_TABLES = {
  place: places,
  news,
  event: events,
  route: routes,
  tour: tours,
  offer: offers,
};
