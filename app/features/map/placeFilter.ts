import type {PlaceCategory} from '@townbell/domain/content/place';
import {type Coordinates, getDistanceM} from '@townbell/domain/geo/coordinates';
import type {OpeningSchedule} from '@townbell/domain/hours/openingHours';
import {
  createOpenStatusEvaluator,
  isOpen,
} from '@townbell/domain/hours/openStatus';
import {
  getSearchTerms,
  matchesSearchTerms,
} from '@townbell/domain/search/searchText';

import type {PlaceListing} from '../places/placeListing';

export interface MapPlace extends PlaceListing {
  address: string;
  searchKey: string;
}

interface PlaceCriteria {
  category: PlaceCategory | null;
  /** Keeps only the places that are known to be open at this instant. */
  openAt: Date | null;
  timeZone: string;
}

export function filterPlaces<
  Item extends OpeningSchedule & {category: PlaceCategory},
>(
  places: readonly Item[],
  {category, openAt, timeZone}: PlaceCriteria,
): readonly Item[] {
  const categoryPlaces = category
    ? places.filter(place => place.category === category)
    : places;
  if (!openAt) return categoryPlaces;
  const getStatus = createOpenStatusEvaluator(openAt, timeZone);
  return categoryPlaces.filter(place => isOpen(getStatus(place)));
}

/** Keeps the order of `places`, and returns the same array for a blank `query`. */
export function searchPlaces<Item extends {searchKey: string}>(
  places: readonly Item[],
  query: string,
): readonly Item[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return places;
  return places.filter(place => matchesSearchTerms(place.searchKey, terms));
}

/** Moves the places in whose name a word begins with `query` to the front. The order is otherwise kept. */
export function rankSuggestions<Item extends {searchKey: string}>(
  places: readonly Item[],
  query: string,
): Item[] {
  const wordPrefix = ` ${getSearchTerms(query).join(' ')}`;
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const place of places) {
    const isPrefixMatch = ` ${place.searchKey}`.includes(wordPrefix);
    (isPrefixMatch ? prefixMatches : otherMatches).push(place);
  }
  return [...prefixMatches, ...otherMatches];
}

export function sortByDistance<Item extends Coordinates>(
  places: readonly Item[],
  origin: Coordinates,
): Item[] {
  return places
    .map(place => ({place, distanceM: getDistanceM(origin, place)}))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({place}) => place);
}
