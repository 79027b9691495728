import {useMemo} from 'react';

import {useCoarsePosition} from '../../services/device/usePosition';
import {type MapPlace, sortByDistance} from './placeFilter';

/** Sorts `places` by their distance from the user, and keeps their order while the position is unknown. */
export function useNearestFirst(
  places: readonly MapPlace[],
): readonly MapPlace[] {
  const {position} = useCoarsePosition();
  return useMemo(
    () => (position ? sortByDistance(places, position) : places),
    [places, position],
  );
}
