import {
  findPlacesInRange,
  type PlaceInRange,
} from '@townbell/domain/ar/placesInRange';
import {useMemo} from 'react';

import type {PlaceSummary} from '../../services/content/contentQueries';
import {usePlaceSummaries} from '../../services/content/usePlaceSummaries';
import {usePosition} from '../../services/device/usePosition';
import type {QueryState} from '../../ui/states/queryState';

/** A worse accuracy, as with an approximate location permission, makes the bearings unreliable. */
const MAX_ACCURACY_M = 100;

export type NearbyPlace = PlaceInRange<PlaceSummary>;

export interface Surroundings {
  /** Nearest first. */
  places: NearbyPlace[];
  status: 'locating' | 'noPosition' | 'noPlaces' | 'ready';
  isImprecise: boolean;
  placesQuery: QueryState;
}

export function useSurroundings(): Surroundings {
  const {position, isUnavailable} = usePosition();
  const placesQuery = usePlaceSummaries();
  const allPlaces = placesQuery.data;
  const places = useMemo(
    () => (allPlaces && position ? findPlacesInRange(allPlaces, position) : []),
    [allPlaces, position],
  );

  function getStatus(): Surroundings['status'] {
    if (!position && isUnavailable) return 'noPosition';
    if (!position || !allPlaces) return 'locating';
    return places.length > 0 ? 'ready' : 'noPlaces';
  }

  return {
    places,
    status: getStatus(),
    isImprecise: position !== null && position.accuracyM > MAX_ACCURACY_M,
    placesQuery,
  };
}
