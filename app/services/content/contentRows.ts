import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';
import {createSearchKey} from '@townbell/domain/search/searchText';

import type {CONTENT_TABLES} from './contentTables';

type DerivedColumns<Type extends ContentType> = Omit<
  (typeof CONTENT_TABLES)[Type]['$inferSelect'],
  'id' | 'generation' | 'item'
>;

const COLUMN_GETTERS: {
  [Type in ContentType]: (item: ContentByType[Type]) => DerivedColumns<Type>;
} = {
  place: place => ({
    searchKey: createSearchKey(place.name),
    imageUrls: place.photoUrls,
    name: place.name,
    category: place.category,
    address: place.address,
    lat: place.lat,
    lon: place.lon,
  }),
  news: newsItem => ({
    searchKey: createSearchKey(newsItem.title),
    imageUrls: newsItem.imageUrl ? [newsItem.imageUrl] : [],
    publishedAt: newsItem.publishedAt,
    warningExpiresAt: newsItem.warningExpiresAt,
  }),
  event: event => ({
    searchKey: createSearchKey(
      `${event.title} ${event.category} ${event.venueText ?? ''}`,
    ),
    imageUrls: [],
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    category: event.category,
    placeId: event.placeId,
  }),
  route: route => ({
    searchKey: createSearchKey(route.name),
    imageUrls: [],
    name: route.name,
    type: route.type,
    lengthKm: route.lengthKm,
    ascentM: route.ascentM,
  }),
  tour: tour => ({
    searchKey: createSearchKey(tour.name),
    imageUrls: tour.scenes.slice(0, 1).map(scene => scene.imageUrl),
    name: tour.name,
  }),
  offer: offer => ({
    searchKey: createSearchKey(offer.title),
    imageUrls: offer.imageUrl ? [offer.imageUrl] : [],
    placeId: offer.placeId,
    startsAt: offer.startsAt,
    endsAt: offer.endsAt,
    lat: offer.lat,
    lon: offer.lon,
  }),
};

/** Returns the JSON of the item's table row, keyed by column property and without `generation`. */
export function serializeContentRow<Type extends ContentType>(
  type: Type,
  item: ContentByType[Type],
): string {
  return JSON.stringify({id: item.id, ...COLUMN_GETTERS[type](item), item});
}
