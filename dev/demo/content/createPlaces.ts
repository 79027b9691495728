import {
  PLACE_CATEGORIES,
  type PlaceCategory,
  placeInputSchema,
} from '@townbell/domain/content/place';
import type {OpeningHours} from '@townbell/domain/hours/openingHours';

import {DEMO_TOWN} from '../demoTown';
import {locateAddress} from '../map/locate';
import {createRange} from '../map/planGeometry';
import {type ContentContext, getRelativeDate} from './ContentContext';
import type {DemoPlace} from './places/DemoPlace';
import {GASTRONOMY} from './places/gastronomy';
import {INFRASTRUCTURE} from './places/infrastructure';
import {PUBLIC_FACILITIES} from './places/publicFacilities';
import {SERVICES} from './places/services';
import {SHOPS} from './places/shops';
import {SIGHTS} from './places/sights';

const PLACES_BY_CATEGORY: Record<PlaceCategory, DemoPlace[]> = {
  sight: SIGHTS,
  public_facility: PUBLIC_FACILITIES,
  infrastructure: INFRASTRUCTURE,
  retail: SHOPS,
  business: SERVICES,
  gastronomy: GASTRONOMY,
};
const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function parseHours(expression: string): OpeningHours[] {
  if (expression === '') return [];
  return expression.split('; ').flatMap(rule => {
    const [days = '', intervals = ''] = rule.split(' ');
    const weekdays = days
      .split('-')
      .map(name => WEEKDAY_NAMES.indexOf(name) + 1);
    return createRange(Math.min(...weekdays), Math.max(...weekdays)).flatMap(
      weekday =>
        intervals.split(',').map(interval => ({
          weekday,
          opens: interval.slice(0, 5),
          closes: interval.slice(6),
        })),
    );
  });
}

function createPlace(
  {now, getImageUrl}: ContentContext,
  category: PlaceCategory,
  place: DemoPlace,
) {
  const {
    id,
    position,
    photos = [],
    hours = '',
    exceptions = [],
    ...fields
  } = place;
  const location = locateAddress(position);
  const input = placeInputSchema.parse({
    ...fields,
    ...location,
    category,
    address: `${place.address ?? location.address}, ${DEMO_TOWN.name}`,
    photoUrls: photos.map(getImageUrl),
    hours: parseHours(hours),
    hoursExceptions: exceptions.map(exception => ({
      startDate: getRelativeDate(now, exception.fromDay),
      endDate: getRelativeDate(now, exception.toDay),
      hours: parseHours(exception.hours),
      note: exception.note,
    })),
  });
  return {id, ...input};
}

export function createPlaces(context: ContentContext) {
  return PLACE_CATEGORIES.flatMap(category =>
    PLACES_BY_CATEGORY[category].map(place =>
      createPlace(context, category, place),
    ),
  );
}
