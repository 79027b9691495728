import type * as z from 'zod';

import {eventSchema} from './event';
import {newsItemSchema} from './news';
import {offerSchema} from './offer';
import {placeSchema} from './place';
import {routeSchema} from './route';
import {tourSchema} from './tour';

export const CONTENT_TYPES = [
  'place',
  'news',
  'event',
  'route',
  'tour',
  'offer',
] as const;

export const CONTENT_SCHEMAS = {
  place: placeSchema,
  news: newsItemSchema,
  event: eventSchema,
  route: routeSchema,
  tour: tourSchema,
  offer: offerSchema,
};

/** The name of each type's array in a sync page, and of its API resource. */
export const COLLECTION_NAMES = {
  place: 'places',
  news: 'news',
  event: 'events',
  route: 'routes',
  tour: 'tours',
  offer: 'offers',
} as const;

export type ContentType = (typeof CONTENT_TYPES)[number];
export type ContentByType = {
  [Type in ContentType]: z.output<(typeof CONTENT_SCHEMAS)[Type]>;
};
