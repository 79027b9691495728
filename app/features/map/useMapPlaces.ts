import {useIsFocused} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo} from 'react';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {useAppSelector} from '../../services/store/useAppSelector';
import {useAccumulatedValue} from '../../ui/useAccumulatedValue';
import {useDebouncedValue} from '../../ui/useDebouncedValue';
import {getMapPlaces} from './mapQueries';
import {filterPlaces, type MapPlace, searchPlaces} from './placeFilter';

const MARKER_DEBOUNCE_MS = 250;

function hasSamePlaces(
  first: readonly MapPlace[],
  second: readonly MapPlace[],
): boolean {
  return (
    first.length === second.length &&
    first.every((place, index) => place === second[index])
  );
}

/** Applies the map's filter. `markedPlaces` follows `matchingPlaces` after a pause in typing. */
export function useMapPlaces() {
  // The tab stays mounted. While it is hidden, a sync must not pause the visible screen to read every place.
  const placesQuery = useLocalQuery(['mapPlaces'], getMapPlaces, {
    enabled: useIsFocused(),
  });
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
  // Each new array rebuilds the cluster index, and most minutes change nothing under "Open now".
  const latestMarkedPlaces = useAccumulatedValue(
    useCallback(
      (previous: readonly MapPlace[] | null) => {
        const places = searchPlaces(filteredPlaces, markerQuery);
        return previous && hasSamePlaces(previous, places) ? previous : places;
      },
      [filteredPlaces, markerQuery],
    ),
  );
  // A pressed filter shows its new state before the index is rebuilt.
  const markedPlaces = useDeferredValue(latestMarkedPlaces);
  return {placesQuery, matchingPlaces, markedPlaces};
}
