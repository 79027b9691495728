import {useMemo} from 'react';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {useAppSelector} from '../../services/store/useAppSelector';
import {useDebouncedValue} from '../../ui/useDebouncedValue';
import {getMapPlaces} from './mapQueries';
import {filterPlaces, searchPlaces} from './placeFilter';

const MARKER_DEBOUNCE_MS = 250;

/** Applies the map's filter. `markedPlaces` follows `matchingPlaces` after a pause in typing. */
export function useMapPlaces() {
  const placesQuery = useLocalQuery(['mapPlaces'], getMapPlaces);
  const {query, category, isOpenNow} = useAppSelector(
    state => state.map.filter,
  );
  const markerQuery = useDebouncedValue(query, MARKER_DEBOUNCE_MS);
  const timeZone = useTimeZone();
  const now = useNow();
  const openAt = isOpenNow ? now : null;

  const filteredPlaces = useMemo(
    () => filterPlaces(placesQuery.data ?? [], {category, openAt, timeZone}),
    [placesQuery.data, category, openAt, timeZone],
  );
  const matchingPlaces = useMemo(
    () => searchPlaces(filteredPlaces, query),
    [filteredPlaces, query],
  );
  const markedPlaces = useMemo(
    () => searchPlaces(filteredPlaces, markerQuery),
    [filteredPlaces, markerQuery],
  );
  return {placesQuery, matchingPlaces, markedPlaces};
}
